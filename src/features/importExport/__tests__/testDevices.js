// A "device" is the result of createTestApp. These functions act on one through its endpoints.
import { buildDoseEvent, buildMedicine, buildProfile } from '../../../../test/builders';
import { setSystemTime } from '../../../../test/clock';
import { createTestApp } from '../../../../test/createTestApp';
import { calculateAdherence, countDoseStatuses } from '../../../domain/adherence';
import { getDoseDate, getDoseLocalDateTime } from '../../../domain/doseEvent';
import { mapRecordKinds, serializeExportEnvelope } from '../../../domain/exportEnvelope';
import { parseExportEnvelope } from '../../../domain/import/parseExportEnvelope';
import { getPeriod, getTimePart, listDates } from '../../../domain/time';
import { cabinetApi } from '../../cabinet/cabinet.api';
import { dosesApi } from '../../doses/doses.api';
import { importExportApi } from '../importExport.api';

/** Serialises builder records. `profiles` defaults to Sam, and schedules come from the medicines. */
export function buildExportText({ medicines = [], ...records } = {}) {
  return serializeExportEnvelope(
    {
      ...mapRecordKinds(() => []),
      profiles: [buildProfile()],
      medicines: medicines.map(({ schedules, ...medicine }) => medicine),
      schedules: medicines.flatMap((medicine) => medicine.schedules),
      ...records,
    },
    '2027-01-11T18:00:00.000Z',
  );
}

/** Returns one taken dose for each of the dayCount days that end on 11 January. */
export function buildDailyDoses(dayCount) {
  return listDates(getPeriod('2027-01-11', dayCount)).map((date) =>
    buildDoseEvent({ scheduledLocalDateTime: `${date}T08:00`, status: 'taken' }),
  );
}

export function createEmptyDevice() {
  return createTestApp({ profiles: [] });
}

/** Returns two devices that have the same medicine, and generate its doses from 1 January. */
export async function createDevicePair(medicineOverrides) {
  const medicines = [buildMedicine({ generatedThroughDate: '2026-12-31', ...medicineOverrides })];
  return [await createTestApp({ medicines }), await createTestApp({ medicines })];
}

export function refreshDoses(device) {
  return device.callEndpoint(dosesApi.endpoints.refreshDoseEvents);
}

export async function exportText(device, profileId = null) {
  const request = { profileId, destination: 'clipboard' };
  await device.callEndpoint(importExportApi.endpoints.exportRecords, request);
  return device.services.clipboard.readText();
}

export async function previewText(device, text) {
  const envelope = await parseExportEnvelope(text);
  return device.callEndpoint(importExportApi.endpoints.previewImport, { envelope });
}

export async function importText(device, text) {
  const envelope = await parseExportEnvelope(text);
  await device.callEndpoint(importExportApi.endpoints.importEnvelope, { envelope });
}

export async function transferRecords(source, target) {
  await refreshDoses(source);
  await importText(target, await exportText(source));
}

export async function exchangeRecords(first, second) {
  await transferRecords(first, second);
  await transferRecords(second, first);
}

/** Sets the clock to the dose's scheduled time and takes it. */
export async function takeDoseAt(device, localDateTime) {
  setSystemTime(localDateTime);
  await refreshDoses(device);
  const { doseEvents } = await device.readRecords();
  const { id } = doseEvents.find((dose) => dose.scheduledLocalDateTime === localDateTime);
  await device.callEndpoint(dosesApi.endpoints.markDosesTaken, { doseEventIds: [id] });
}

/** Edits the device's only medicine. `times` applies to its only schedule. */
export async function editMedicine(device, { times, ...fields }) {
  const [schedule] = (await device.readRecords()).schedules;
  await device.callEndpoint(cabinetApi.endpoints.saveMedicine, {
    medicineId: schedule.medicineId,
    fields,
    schedules: [{ ...schedule, times: times ?? schedule.times }],
  });
}

export function setMedicineState(device, state) {
  const request = { medicineIds: ['metformin'], state };
  return device.callEndpoint(cabinetApi.endpoints.setMedicinesState, request);
}

/** Resolves with the doses of one date, such as ['08:00 taken', '20:00 pending']. */
export async function describeDay(device, date) {
  const { doseEvents } = await device.readRecords();
  return doseEvents
    .filter((dose) => getDoseDate(dose) === date)
    .map((dose) => `${getTimePart(getDoseLocalDateTime(dose))} ${dose.status}`);
}

export async function summarizeDoses(device) {
  const { doseEvents } = await device.readRecords();
  return {
    doseCount: doseEvents.length,
    adherence: calculateAdherence(countDoseStatuses(doseEvents)),
  };
}
