import { buildDoseHistory } from '../../../../test/buildDoseHistory';
import {
  buildAsNeededMedicine,
  buildDoseEvent,
  buildExtraDose,
  buildMedicine,
  buildProfile,
} from '../../../../test/builders';
import { createTestApp } from '../../../../test/createTestApp';
import { listExtraDoseTotals } from '../../../db/statisticsRepository';
import { calculateAdherence } from '../../../domain/adherence';
import { getPeriod, listDates } from '../../../domain/time';
import { getDoseHistory, getStatistics } from '../stats.commands';

const TODAY = '2027-01-12';
const SCOPE = { profileId: 'sam', today: TODAY };

async function loadStatistics(doseEvents, { dayCount = 7, ...records } = {}) {
  const app = await createTestApp({ medicines: [buildMedicine()], doseEvents, ...records });
  return getStatistics(app, { ...SCOPE, dayCount });
}

describe('adherence', () => {
  it.each([
    [7, '2027-01-05', '2027-01-06'],
    [30, '2026-12-13', '2026-12-14'],
    [90, '2026-10-14', '2026-10-15'],
  ])(
    'over %i days excludes %s, and includes %s and today',
    async (dayCount, excludedDate, firstDate) => {
      const doseEvents = buildDoseHistory({
        [excludedDate]: ['missed'],
        [firstDate]: ['skipped'],
        [TODAY]: ['taken'],
      });

      const { counts } = await loadStatistics(doseEvents, { dayCount });

      expect(counts).toEqual({ scheduledCount: 2, takenCount: 1, skippedCount: 1, missedCount: 0 });
    },
  );

  it('is 58 for 23 taken of 40', async () => {
    const doseEvents = listDates(getPeriod(TODAY, 40)).flatMap((date, index) =>
      buildDoseHistory({ [date]: [index < 23 ? 'taken' : 'skipped'] }),
    );

    const { counts } = await loadStatistics(doseEvents, { dayCount: 90 });

    expect(calculateAdherence(counts)).toBe(58);
  });

  it('counts the history of an archived medicine', async () => {
    const { counts, breakdown } = await loadStatistics(
      buildDoseHistory({ '2027-01-10': ['taken', 'missed'] }),
      { medicines: [buildMedicine({ archived: true })] },
    );

    expect([counts, breakdown[0].counts].map(calculateAdherence)).toEqual([50, 50]);
  });

  it('excludes extra doses', async () => {
    const { counts, breakdown } = await loadStatistics([
      ...buildDoseHistory({ '2027-01-10': ['missed'] }),
      buildExtraDose('2027-01-10T15:00', { medicineId: 'metformin' }),
    ]);

    expect([counts, breakdown[0].counts].map(calculateAdherence)).toEqual([0, 0]);
  });

  it('excludes the doses of another profile', async () => {
    const statistics = await loadStatistics(
      buildDoseHistory({ '2027-01-10': ['taken'] }, { profileId: 'dad' }),
      {
        profiles: [buildProfile(), buildProfile({ id: 'dad' })],
        medicines: [buildMedicine({ profileId: 'dad' })],
      },
    );

    expect(statistics).toMatchObject({ dailyCounts: [], breakdown: [], streakDayCount: 0 });
  });

  it('counts a dose taken after midnight on its scheduled day', async () => {
    const { dailyCounts } = await loadStatistics([
      buildDoseEvent({
        scheduledLocalDateTime: '2027-01-11T22:00',
        status: 'taken',
        takenLocalDateTime: '2027-01-12T00:30',
      }),
    ]);

    expect(dailyCounts).toMatchObject([{ date: '2027-01-11', takenCount: 1 }]);
  });

  it('takes the previous counts from the adjacent period of the same length', async () => {
    const { previousCounts } = await loadStatistics(
      buildDoseHistory({
        '2026-12-29': ['missed'],
        '2026-12-30': ['taken'],
        '2027-01-05': ['taken'],
        '2027-01-06': ['missed'],
      }),
    );

    expect(previousCounts).toMatchObject({ scheduledCount: 2, takenCount: 2 });
  });

  it('ranks medicines from the lowest adherence, with those that have none last', async () => {
    const statusesByName = { Aspirin: 'pending', Bisoprolol: 'taken', Warfarin: 'skipped' };
    const doseEvents = Object.entries(statusesByName).map(([medicineId, status]) =>
      buildDoseEvent({ medicineId, status }),
    );
    const medicines = Object.keys(statusesByName).map((name) => buildMedicine({ id: name, name }));

    const { breakdown } = await loadStatistics(doseEvents, { medicines });

    expect(breakdown.map(({ medicine }) => medicine.name)).toEqual([
      'Warfarin',
      'Bisoprolol',
      'Aspirin',
    ]);
  });
});

describe('streak', () => {
  // The statuses are those of 10 January, 11 January and today.
  it.each([
    ['is 0 without doses', [[], [], []], 0],
    ['includes today when it is complete', [['taken'], ['taken'], ['taken', 'taken']], 3],
    ['excludes today while a dose is pending', [['taken'], ['taken'], ['taken', 'pending']], 2],
    ['is not broken by a dose skipped today', [['taken'], ['taken'], ['skipped']], 2],
    ['ignores a day without scheduled doses', [['taken'], [], ['taken']], 2],
    ['ignores a past day with a pending dose', [['taken'], ['taken', 'pending'], ['taken']], 2],
    ['is broken by a skipped dose on a past day', [['taken'], ['taken', 'skipped'], ['taken']], 1],
    [
      'is broken by a missed dose on a past day',
      [['taken'], ['missed', 'pending'], ['pending']],
      0,
    ],
  ])('%s', async (_title, [firstDay, secondDay, today], expectedDayCount) => {
    const { streakDayCount } = await loadStatistics(
      buildDoseHistory({ '2027-01-10': firstDay, '2027-01-11': secondDay, [TODAY]: today }),
    );

    expect(streakDayCount).toBe(expectedDayCount);
  });

  it('extends beyond the selected period', async () => {
    const doseEvents = listDates(getPeriod(TODAY, 400)).flatMap((date) =>
      buildDoseHistory({ [date]: ['taken'] }),
    );

    const { streakDayCount } = await loadStatistics(doseEvents);

    expect(streakDayCount).toBe(400);
  });
});

describe('the history of one medicine', () => {
  async function loadHistory(medicineId, selectedDate) {
    const app = await createTestApp({
      medicines: [buildMedicine(), buildAsNeededMedicine(), buildMedicine({ id: 'unused' })],
      doseEvents: [
        ...buildDoseHistory({ '2026-11-03': ['taken'], '2026-11-20': ['missed'] }),
        buildExtraDose('2026-11-03T15:00'),
      ],
    });
    return getDoseHistory(app, { ...SCOPE, medicineId, selectedDate });
  }

  it('excludes the doses of other medicines', async () => {
    expect(await loadHistory('paracetamol', '2026-11-03')).toMatchObject({
      dailyCounts: [{ date: '2026-11-03', scheduledCount: 0, extraCount: 1 }],
      doseEvents: [{ medicineId: 'paracetamol' }],
    });
  });

  it.each([
    ['metformin', '2026-11-20'],
    ['paracetamol', '2026-11-03'],
    ['unused', TODAY],
  ])('opens for %s on %s', async (medicineId, expectedDate) => {
    expect(await loadHistory(medicineId, null)).toMatchObject({ date: expectedDate });
  });
});

describe('query plans', () => {
  const HISTORY_SCOPE = { ...SCOPE, medicineId: 'metformin', selectedDate: null };

  it.each([
    ['getStatistics', (database) => getStatistics({ database }, { ...SCOPE, dayCount: 90 })],
    ['getDoseHistory', (database) => getDoseHistory({ database }, HISTORY_SCOPE)],
    [
      'listExtraDoseTotals',
      (database) => listExtraDoseTotals(database, 'sam', getPeriod(TODAY, 90)),
    ],
  ])('%s reads doses only through a time range of an index', async (_name, runQueries) => {
    const { database } = await createTestApp({ medicines: [buildMedicine()] });
    const planSteps = [];

    await runQueries({
      async getAllAsync(sql, parameters) {
        const rows = await database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);
        planSteps.push(...rows.map(({ detail }) => detail));
        return database.getAllAsync(sql, parameters);
      },
    });

    const doseSteps = planSteps.filter((step) => /doseEvents|dailyDoseCounts/.test(step));
    expect(doseSteps).not.toEqual([]);
    expect(doseSteps.filter((step) => !/^SEARCH .*[<>]\?/.test(step))).toEqual([]);
  });
});
