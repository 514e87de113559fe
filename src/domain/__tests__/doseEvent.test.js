import { buildDoseEvent, buildExtraDose } from '../../../test/builders';
import { isDoseEditable, selectDueDoses } from '../doseEvent';

describe('selectDueDoses', () => {
  const now = '2027-01-12T13:05:00.000Z';
  const morningDose = buildDoseEvent({ scheduledLocalDateTime: '2027-01-12T08:00' });
  const middayDose = buildDoseEvent({ scheduledLocalDateTime: '2027-01-12T13:00' });
  const eveningDose = buildDoseEvent({ scheduledLocalDateTime: '2027-01-12T20:00' });

  it('returns only the latest pending dose whose time has come', () => {
    expect(selectDueDoses([eveningDose, middayDose, morningDose], now)).toEqual([middayDose]);
  });

  it('does not return an earlier dose once the latest is taken', () => {
    expect(selectDueDoses([morningDose, { ...middayDose, status: 'taken' }], now)).toEqual([]);
  });
});

describe('isDoseEditable', () => {
  it.each([
    ['2027-01-19T08:00:00.000Z', true],
    ['2027-01-19T08:00:01.000Z', false],
  ])('at %s returns %s for a dose scheduled at 08:00 on 12 January', (now, expected) => {
    expect(isDoseEditable(buildDoseEvent(), now)).toBe(expected);
  });

  it('counts from takenAt for an extra dose', () => {
    expect(isDoseEditable(buildExtraDose('2027-01-12T10:00'), '2027-01-19T09:00:00.000Z')).toBe(
      true,
    );
  });
});
