import { buildAsNeededMedicine, buildExtraDose } from '../../../test/builders';
import { findDoseWarnings } from '../doseWarnings';
import { toInstant } from '../time';

function findWarnings(limits, takenDateTime, otherLocalDateTimes) {
  const otherDoses = otherLocalDateTimes.map((localDateTime) => buildExtraDose(localDateTime));
  return findDoseWarnings(buildAsNeededMedicine(limits), toInstant(takenDateTime), otherDoses);
}

describe('possible duplicate', () => {
  it.each(['2027-01-12T08:30:00', '2027-01-12T07:30:00'])(
    'warns at %s, 30:00 from another dose',
    (dateTime) => {
      expect(findWarnings({}, dateTime, ['2027-01-12T08:00'])).toEqual([
        { type: 'duplicate', otherLocalDateTime: '2027-01-12T08:00' },
      ]);
    },
  );

  it('does not warn 30:01 after another dose', () => {
    expect(findWarnings({}, '2027-01-12T08:30:01', ['2027-01-12T08:00'])).toEqual([]);
  });
});

describe('minimum interval', () => {
  const limits = { minIntervalMinutes: 240 };

  it('names 03:30 for a dose at 03:00 after one at 23:30', () => {
    expect(findWarnings(limits, '2027-01-12T03:00', ['2027-01-11T23:30'])).toMatchObject([
      { type: 'intervalAfterDose', endLocalDateTime: '2027-01-12T03:30' },
    ]);
  });

  it('does not warn from the start of the minute that it names', () => {
    expect(findWarnings(limits, '2027-01-12T03:30:00', ['2027-01-11T23:30:45'])).toEqual([]);
  });

  it('warns about a backdated dose that precedes another too closely', () => {
    expect(findWarnings(limits, '2027-01-12T05:00', ['2027-01-12T08:00'])).toMatchObject([
      { type: 'intervalBeforeDose' },
    ]);
  });

  it('uses elapsed time across a DST transition', () => {
    expect(findWarnings(limits, '2027-03-28T04:00', ['2027-03-27T23:30'])).toMatchObject([
      { endLocalDateTime: '2027-03-28T04:30' },
    ]);
  });
});

describe('doses in 24 hours', () => {
  const limits = { maxDosesPer24Hours: 2 };

  it('counts across midnight', () => {
    expect(
      findWarnings(limits, '2027-01-12T03:00', ['2027-01-11T12:00', '2027-01-11T20:00']),
    ).toEqual([{ type: 'dailyLimit', doseCount: 3, maxDosesPer24Hours: 2 }]);
  });

  it('does not count a dose taken 24 hours earlier', () => {
    expect(
      findWarnings(limits, '2027-01-12T12:00', ['2027-01-11T12:00', '2027-01-11T20:00']),
    ).toEqual([]);
  });

  it('counts later doses against a backdated one', () => {
    expect(
      findWarnings(limits, '2027-01-11T08:00', ['2027-01-11T12:00', '2027-01-11T20:00']),
    ).toMatchObject([{ doseCount: 3 }]);
  });
});
