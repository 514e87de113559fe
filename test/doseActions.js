// Shorthands for the endpoints that rule tests call. `app` is the result of createTestApp.
import { medicineFieldsSchema } from '../src/domain/schemas/medicineSchema';
import { cabinetApi } from '../src/features/cabinet/cabinet.api';
import { dosesApi } from '../src/features/doses/doses.api';
import { buildMedicine } from './builders';
import { setSystemTime } from './clock';

/** Sets the clock, then refreshes the doses as opening the app does. */
export function refreshDosesAt(app, dateTime) {
  setSystemTime(dateTime);
  return app.callEndpoint(dosesApi.endpoints.refreshDoseEvents);
}

export async function findDose(app, scheduledLocalDateTime) {
  const { doseEvents } = await app.readRecords();
  return doseEvents.find((dose) => dose.scheduledLocalDateTime === scheduledLocalDateTime);
}

/** Opens the app at the dose's scheduled time and takes it. */
export async function takeDoseOnTime(app, scheduledLocalDateTime) {
  await refreshDosesAt(app, scheduledLocalDateTime);
  const { id } = await findDose(app, scheduledLocalDateTime);
  return app.callEndpoint(dosesApi.endpoints.markDosesTaken, { doseEventIds: [id] });
}

/** Resolves with one string per dose, such as "2027-01-12T08:00 pending". */
export async function listDoseStatuses(app) {
  const { doseEvents } = await app.readRecords();
  return doseEvents.map((dose) => `${dose.scheduledLocalDateTime} ${dose.status}`);
}

/** Saves buildMedicine(overrides) as the form would. Pass `medicineId` in `request` to edit. */
export function saveMedicine(app, overrides, request) {
  const medicine = buildMedicine(overrides);
  return app.callEndpoint(cabinetApi.endpoints.saveMedicine, {
    profileId: medicine.profileId,
    fields: medicineFieldsSchema.omit({ stockAmount: true }).parse(medicine),
    schedules: medicine.schedules,
    ...request,
  });
}
