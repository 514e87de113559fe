import { buildMedicine } from '../../../test/builders';
import { createFormatter } from '../formatter';
import { describeRegimen } from '../regimen';

const formatter = createFormatter({ languageTag: 'en-GB', uses24HourClock: true });

it.each([
  ['1 tablet every day at 08:00 and 20:00', { times: ['08:00', '20:00'] }],
  ['1 tablet every Sunday at 08:00', { daysOfWeek: [7] }],
  [
    '2 tablets every Monday, Wednesday and Friday at 08:00',
    { daysOfWeek: [1, 3, 5], doseAmount: 2 },
  ],
  ['1 tablet every day except Friday at 08:00', { daysOfWeek: [1, 2, 3, 4, 6, 7] }],
  ['1 tablet every 3 days at 08:00', { cycleActiveDays: 1, cycleInactiveDays: 2 }],
  ['1 tablet for 21 days on, 7 days off at 08:00', { cycleActiveDays: 21, cycleInactiveDays: 7 }],
  ['1 tablet every day at 08:00 until 18 Jan', { endDate: '2027-01-18' }],
  [
    '1 tablet every day at 08:00 from 15 Jan to 18 Jan',
    { startDate: '2027-01-15', endDate: '2027-01-18' },
  ],
  ['1 tablet as needed', { type: 'asNeeded' }],
])('describes "%s"', (expectedSentence, schedule) => {
  const medicine = buildMedicine({ schedules: [{ times: ['08:00'], ...schedule }] });

  expect(describeRegimen(medicine, formatter, '2027-01-12')).toEqual([expectedSentence]);
});
