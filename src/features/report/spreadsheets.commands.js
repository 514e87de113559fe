import { listDoseEvents } from '../../db/doseEventRepository';
import { listMedicineSummaries } from '../../db/medicineRepository';
import { listSymptomEntries } from '../../db/symptomEntryRepository';
import { profileTable } from '../../db/tables';
import { indexById, sortBy } from '../../domain/collections';
import { buildCsv } from '../../domain/csv';
import { getDoseDate, isExtraDose } from '../../domain/doseEvent';
import { createFormatter } from '../../domain/formatter';
import { MOOD_LABELS } from '../../domain/mood';
import { buildFileName } from '../../domain/report';
import { capitalizeText } from '../../domain/text';
import { getDatePart, getTimePart, toLocalDate } from '../../domain/time';
import { toDisplayValue, VITAL_METRICS } from '../../domain/vitals';
import { listVitals } from './report.commands';

const ALL_TIME = { startDate: '0000-01-01', endDate: '9999-12-31' };

async function loadDoseSheet({ database, now }, profileId) {
  const medicinesById = indexById(
    await listMedicineSummaries(database, profileId, toLocalDate(now)),
  );
  return {
    records: await listDoseEvents(database, profileId, ALL_TIME),
    columns: {
      Date: getDoseDate,
      'Scheduled time': (dose) =>
        isExtraDose(dose) ? null : getTimePart(dose.scheduledLocalDateTime),
      Medicine: (dose) => medicinesById.get(dose.medicineId).name,
      Strength: (dose) => dose.strength,
      Amount: (dose) => dose.amount,
      Unit: (dose) => dose.doseUnit,
      Type: (dose) => (isExtraDose(dose) ? 'Extra' : 'Scheduled'),
      Status: (dose) => capitalizeText(dose.status),
      // Spreadsheets recognise a date and time only with a space between them.
      'Taken at': (dose) => dose.takenLocalDateTime?.replace('T', ' '),
      Note: (dose) => dose.note,
    },
  };
}

async function loadReadingSheet(context, profileId) {
  const vitals = await listVitals(context, profileId, ALL_TIME);
  const records = vitals.flatMap(({ readings, unit }) =>
    readings.map((reading) => ({ ...reading, unit })),
  );
  return {
    records: sortBy(records, (reading) => reading.measuredLocalDateTime),
    columns: {
      Date: (reading) => getDatePart(reading.measuredLocalDateTime),
      Time: (reading) => getTimePart(reading.measuredLocalDateTime),
      Measure: ({ metric }) => VITAL_METRICS[metric].label,
      'Value or systolic': ({ value1, unit }) => toDisplayValue(value1, unit),
      Diastolic: ({ value2, unit }) => value2 && toDisplayValue(value2, unit),
      Unit: ({ unit }) => unit.label,
      Note: (reading) => reading.note,
    },
  };
}

async function loadDiarySheet({ database }, profileId) {
  return {
    records: await listSymptomEntries(database, profileId, ALL_TIME),
    columns: {
      Date: (entry) => entry.date,
      'Mood (1-5)': (entry) => entry.mood,
      Mood: (entry) => MOOD_LABELS[entry.mood],
      Symptoms: (entry) => entry.tags.join(', '),
      'Severity (1-10)': (entry) => entry.severity,
      Notes: (entry) => entry.text,
    },
  };
}

const SHEET_LOADERS = { doses: loadDoseSheet, readings: loadReadingSheet, diary: loadDiarySheet };

/** Returns `{ text, fileName }` for every record of one kind. `sheetName` is a SHEET_LOADERS key. */
export async function buildSpreadsheet(context, { profileId, sheetName }) {
  const { database, services, now } = context;
  const profile = await profileTable.findById(database, profileId);
  const { columns, records } = await SHEET_LOADERS[sheetName](context, profileId);
  const { decimalSeparator } = createFormatter(services.device.getLocale());
  return {
    text: buildCsv(columns, records, decimalSeparator),
    fileName: buildFileName({
      profileName: profile.name,
      subject: sheetName,
      date: toLocalDate(now),
      extension: 'csv',
    }),
  };
}
