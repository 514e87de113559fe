import { listDoseEvents } from '../../db/doseEventRepository';
import { listMedicineSummaries } from '../../db/medicineRepository';
import {
  countStreakDays,
  findLastScheduledDateTime,
  listCalendarCounts,
  listDailyCounts,
  listMedicineCounts,
} from '../../db/statisticsRepository';
import { getMonthPeriod } from '../../domain/calendar';
import { isAsNeeded } from '../../domain/medicine';
import { rankMedicines, sumCounts } from '../../domain/statistics';
import { addDays, getDatePart, getPeriod } from '../../domain/time';

/** Returns the adherence figures that the Stats tab and the report share. */
export async function getAdherence(database, profileId, period, medicines) {
  const dailyCounts = await listDailyCounts(database, profileId, period);
  const medicineCounts = await listMedicineCounts(database, profileId, period);
  return {
    counts: sumCounts(dailyCounts),
    dailyCounts,
    breakdown: rankMedicines(medicines, medicineCounts),
  };
}

export async function getStatistics({ database }, { profileId, today, dayCount }) {
  const period = getPeriod(today, dayCount);
  const previousPeriod = getPeriod(addDays(period.startDate, -1), dayCount);
  const medicines = await listMedicineSummaries(database, profileId, today);
  return {
    ...(await getAdherence(database, profileId, period, medicines)),
    period,
    dayCount,
    previousCounts: sumCounts(await listDailyCounts(database, profileId, previousPeriod)),
    streakDayCount: await countStreakDays(database, profileId, today),
  };
}

async function getLastDoseDate(database, medicine, today) {
  const localDateTime = isAsNeeded(medicine)
    ? medicine.lastTakenLocalDateTime
    : await findLastScheduledDateTime(database, medicine.id, today);
  return localDateTime ? getDatePart(localDateTime) : today;
}

/**
 * Returns one day's doses and the daily counts of its month. A null medicineId selects every
 * medicine. A null selectedDate selects today, or the day of that medicine's last dose.
 */
export async function getDoseHistory({ database }, { profileId, medicineId, selectedDate, today }) {
  const medicines = await listMedicineSummaries(database, profileId, today);
  const medicine = medicines.find(({ id }) => id === medicineId) ?? null;
  const date =
    selectedDate ?? (medicine ? await getLastDoseDate(database, medicine, today) : today);
  const doseEvents = await listDoseEvents(database, profileId, getPeriod(date, 1));
  return {
    date,
    medicine,
    medicines,
    dailyCounts: await listCalendarCounts(database, profileId, medicineId, getMonthPeriod(date)),
    doseEvents: doseEvents.filter((dose) => medicineId === null || dose.medicineId === medicineId),
  };
}
