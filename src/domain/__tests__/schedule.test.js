import { buildMedicine, buildSchedule } from '../../../test/builders';
import { setTimeZone } from '../../../test/clock';
import { sumBy } from '../collections';
import { expandSchedule, findScheduleOverlap, listNextDoses } from '../schedule';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

function expandToDates(schedule, period = JANUARY) {
  const doses = expandSchedule(
    buildMedicine({ schedules: [{ times: ['08:00'], ...schedule }] }),
    period,
  );
  return doses.map((dose) => dose.scheduledLocalDateTime.slice(0, 10));
}

describe('expandSchedule', () => {
  it.each(['Europe/London', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
    'treats weekday 7 as Sunday in %s',
    (timeZone) => {
      setTimeZone(timeZone);

      expect(expandToDates({ daysOfWeek: [7], startDate: '2027-01-11' })).toEqual([
        '2027-01-17',
        '2027-01-24',
        '2027-01-31',
      ]);
    },
  );

  it('includes the end date', () => {
    expect(expandToDates({ endDate: '2027-01-02' })).toEqual(['2027-01-01', '2027-01-02']);
  });

  it('gives 27 mg a week for 5 mg on three weekdays and 3 mg on the others', () => {
    const medicine = buildMedicine({
      doseAmount: 3,
      schedules: [
        { times: ['18:00'], daysOfWeek: [1, 3, 5], doseAmount: 5 },
        { times: ['18:00'], daysOfWeek: [2, 4, 6, 7] },
      ],
    });

    const doses = expandSchedule(medicine, { startDate: '2027-01-11', endDate: '2027-01-17' });

    expect(sumBy(doses, (dose) => dose.amount)).toBe(27);
  });

  it('has no dose on the 7 inactive days of a 21/7 cycle', () => {
    const dates = expandToDates(
      { cycleActiveDays: 21, cycleInactiveDays: 7 },
      { startDate: '2027-01-21', endDate: '2027-01-29' },
    );

    expect(dates).toEqual(['2027-01-21', '2027-01-29']);
  });

  it('counts an interval in calendar days across a DST transition', () => {
    const dates = expandToDates(
      { startDate: '2027-03-24', cycleActiveDays: 1, cycleInactiveDays: 2 },
      { startDate: '2027-03-29', endDate: '2027-04-03' },
    );

    expect(dates).toEqual(['2027-03-30', '2027-04-02']);
  });

  it.each([
    ['2027-01-05', [40]],
    ['2027-01-06', [30]],
    ['2027-01-15', [20]],
    ['2027-01-16', []],
  ])('gives a taper of 40, 30 and 20 mg on %s the amounts %j', (date, expectedAmounts) => {
    const medicine = buildMedicine({
      schedules: [
        { times: ['08:00'], doseAmount: 40, startDate: '2027-01-01', endDate: '2027-01-05' },
        { times: ['08:00'], doseAmount: 30, startDate: '2027-01-06', endDate: '2027-01-10' },
        { times: ['08:00'], doseAmount: 20, startDate: '2027-01-11', endDate: '2027-01-15' },
      ],
    });

    const doses = expandSchedule(medicine, { startDate: date, endDate: date });

    expect(doses.map((dose) => dose.amount)).toEqual(expectedAmounts);
  });
});

describe('listNextDoses', () => {
  it('finds doses that are months apart', () => {
    const medicine = buildMedicine({
      schedules: [{ times: ['08:00'], cycleActiveDays: 1, cycleInactiveDays: 89 }],
    });

    const doses = listNextDoses(medicine, '2027-01-12', 2);

    expect(doses.map((dose) => dose.scheduledLocalDateTime)).toEqual([
      '2027-04-01T08:00',
      '2027-06-30T08:00',
    ]);
  });
});

describe('findScheduleOverlap', () => {
  it('returns the first shared date and time', () => {
    const schedules = [
      buildSchedule({ daysOfWeek: [1, 3] }),
      buildSchedule({ daysOfWeek: [3, 4], times: ['20:00'] }),
    ];

    expect(findScheduleOverlap(schedules)).toEqual({
      scheduleIndex: 1,
      date: '2027-01-06',
      time: '20:00',
    });
  });

  it('finds two intervals that first meet after a year', () => {
    const schedules = [
      buildSchedule({ cycleActiveDays: 1, cycleInactiveDays: 29 }),
      buildSchedule({ cycleActiveDays: 1, cycleInactiveDays: 30, startDate: '2027-01-02' }),
    ];

    expect(findScheduleOverlap(schedules)).toMatchObject({ date: '2029-06-19' });
  });

  it.each([
    ['times', { times: ['08:00'] }, { times: ['20:00'] }],
    ['weekdays', { daysOfWeek: [1] }, { daysOfWeek: [2] }],
    ['date ranges', { endDate: '2027-01-05' }, { startDate: '2027-01-06' }],
    [
      'alternate days',
      { cycleActiveDays: 1, cycleInactiveDays: 1 },
      { cycleActiveDays: 1, cycleInactiveDays: 1, startDate: '2027-01-02' },
    ],
  ])('accepts schedules with separate %s', (_description, first, second) => {
    expect(findScheduleOverlap([buildSchedule(first), buildSchedule(second)])).toBeNull();
  });
});
