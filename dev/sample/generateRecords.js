import {
  addDays,
  getPeriod,
  getStartOfDay,
  joinDateTime,
  listDates,
  toInstant,
  toLocalDate,
} from '../../src/domain/time';
import { generateMedicine } from './generateMedicine';
import { createRandom } from './random';

/** Each of `values` is `[first, last, spread]`: a linear trend with random noise. */
function generateReadings(definition, profile, dates, { now, createId, getRandom }) {
  const { metric, unit, times, intervalDays, values, fractionDigits = 0, note } = definition;
  const readings = dates.flatMap((date, index) => {
    if ((dates.length - 1 - index) % intervalDays !== 0) {
      return [];
    }
    return times.map((time) => {
      const [value1, value2] = values.map(([first, last, spread]) => {
        const trend = first + ((last - first) * index) / dates.length;
        return Number((trend + (getRandom() - 0.5) * spread).toFixed(fractionDigits));
      });
      const measuredLocalDateTime = joinDateTime(date, time);
      const measuredAt = toInstant(measuredLocalDateTime);
      return {
        id: createId(),
        profileId: profile.id,
        metric,
        value1,
        value2,
        unit,
        measuredAt,
        measuredLocalDateTime,
        note: getRandom() < 0.25 ? note : null,
        updatedAt: measuredAt,
      };
    });
  });
  return readings.filter((reading) => reading.measuredAt <= now);
}

function generateDiary({ diary = [], diaryProbability, id }, dates, { createId, getRandom }) {
  // Today has no entry, so that the check-in is unanswered.
  const pastDates = diary.length > 0 ? dates.slice(0, -1) : [];
  return pastDates
    .filter(() => getRandom() < diaryProbability)
    .map((date, index) => {
      const createdAt = toInstant(joinDateTime(date, '19:30'));
      return {
        id: createId(),
        profileId: id,
        date,
        tags: [],
        ...diary[index % diary.length],
        createdAt,
        updatedAt: createdAt,
      };
    });
}

/** Expands profile definitions (see household.js) into records that end at `now`, by table name. */
export function generateRecords(profileDefinitions, { now, seed }) {
  const getRandom = createRandom(seed);
  const createId = () =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      Math.floor(getRandom() * 16).toString(16),
    );
  const context = { now, getRandom, createId };
  const today = toLocalDate(now);

  const generated = profileDefinitions.map((definition) => {
    const createdAt = toInstant(getStartOfDay(addDays(today, -definition.historyDayCount)));
    const profile = { ...definition, id: createId(), createdAt, updatedAt: createdAt };
    const dates = listDates(getPeriod(today, definition.historyDayCount));
    return {
      profile,
      medicines: definition.medicines.map((medicine) =>
        generateMedicine(medicine, profile, context),
      ),
      vitalReadings: (definition.vitals ?? []).flatMap((vital) =>
        generateReadings(vital, profile, dates, context),
      ),
      symptomEntries: generateDiary(profile, dates, context),
    };
  });

  const medicines = generated.flatMap((records) => records.medicines);
  return {
    profiles: generated.map((records) => records.profile),
    medicines: medicines.map((records) => records.medicine),
    doseEvents: medicines.flatMap((records) => records.doseEvents),
    vitalReadings: generated.flatMap((records) => records.vitalReadings),
    symptomEntries: generated.flatMap((records) => records.symptomEntries),
  };
}
