import { listMedicineSummaries } from '../../db/medicineRepository';
import { listExtraDoseTotals } from '../../db/statisticsRepository';
import { listSymptomEntries } from '../../db/symptomEntryRepository';
import { profileTable } from '../../db/tables';
import { listVitalReadings } from '../../db/vitalReadingRepository';
import { createFormatter } from '../../domain/formatter';
import { buildFileName, getPageLayout } from '../../domain/report';
import { toLocalDate } from '../../domain/time';
import { getDisplayUnit, METRIC_NAMES, summarizeReadings } from '../../domain/vitals';
import { loadSettings } from '../../store/settings.api';
import { getAdherence } from '../stats/stats.commands';
import { renderReport } from './document/renderReport';

/** Returns `{ metric, readings, unit }` for each metric that has a reading in the period. */
export async function listVitals(context, profileId, period) {
  const settings = await loadSettings(context);
  const vitals = [];
  for (const metric of METRIC_NAMES) {
    const readings = await listVitalReadings(context.database, profileId, metric, period);
    if (readings.length > 0) {
      vitals.push({ metric, readings, unit: getDisplayUnit(metric, settings) });
    }
  }
  return vitals;
}

async function loadPeriodRecords(context, profileId, period, medicines) {
  const { database } = context;
  const vitals = await listVitals(context, profileId, period);
  return {
    adherence: await getAdherence(database, profileId, period, medicines),
    extraDoseTotals: await listExtraDoseTotals(database, profileId, period),
    vitals: vitals.map((vital) => ({ ...vital, summary: summarizeReadings(vital.readings) })),
    symptomEntries: await listSymptomEntries(database, profileId, period),
  };
}

async function loadReport(context, { profileId, period, sectionNames }) {
  const today = toLocalDate(context.now);
  const medicines = await listMedicineSummaries(context.database, profileId, today);
  return {
    profile: await profileTable.findById(context.database, profileId),
    period,
    sectionNames,
    today,
    medicines,
    ...(period && (await loadPeriodRecords(context, profileId, period, medicines))),
  };
}

/** `options` is a profileId and the output of createReportOptionsSchema. */
export async function buildReport(context, options) {
  const report = await loadReport(context, options);
  const locale = context.services.device.getLocale();
  const pageLayout = getPageLayout(locale.regionCode);
  return {
    html: renderReport(report, createFormatter(locale), pageLayout),
    pageLayout,
    fileName: buildFileName({
      profileName: report.profile.name,
      subject: report.period ? 'report' : 'medicines',
      date: report.today,
      extension: 'pdf',
    }),
  };
}
