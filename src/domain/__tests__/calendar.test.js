import { getMonthPeriod, listMonthWeeks } from '../calendar';

describe('getMonthPeriod', () => {
  it.each([
    ['2027-01-31', '2027-01-01', '2027-01-31'],
    ['2027-02-10', '2027-02-01', '2027-02-28'],
    ['2028-02-01', '2028-02-01', '2028-02-29'],
    ['2026-12-14', '2026-12-01', '2026-12-31'],
  ])('for %s is %s to %s', (date, startDate, endDate) => {
    expect(getMonthPeriod(date)).toEqual({ startDate, endDate });
  });
});

describe('listMonthWeeks', () => {
  it.each([
    [1, 4],
    [6, 6],
    [7, 5],
  ])('with firstIsoWeekday %i puts a Friday in column %i', (firstIsoWeekday, expectedIndex) => {
    const [firstWeek] = listMonthWeeks('2027-01-12', firstIsoWeekday);

    expect(firstWeek.indexOf('2027-01-01')).toBe(expectedIndex);
  });

  it('adds no empty week to a month of exactly four weeks', () => {
    expect(listMonthWeeks('2027-02-01', 1)).toHaveLength(4);
  });

  it('pads the sixth week with null', () => {
    expect(listMonthWeeks('2027-01-12', 7)[5]).toEqual(['2027-01-31', ...Array(6).fill(null)]);
  });
});
