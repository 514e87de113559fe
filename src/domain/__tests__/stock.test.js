import { buildMedicine } from '../../../test/builders';
import { forecastRunOutDate, listSupplyAlerts } from '../stock';

const TODAY = '2027-01-12';

function buildSummary(overrides, schedule) {
  return buildMedicine({
    amountTakenSinceCount: 0,
    amountPendingToday: 0,
    schedules: [{ times: ['08:00'], ...schedule }],
    ...overrides,
  });
}

describe('forecastRunOutDate', () => {
  it('returns the date of the last dose that the stock covers', () => {
    expect(forecastRunOutDate(buildSummary({ stockAmount: 6 }), TODAY)).toBe('2027-01-18');
  });

  it('reserves the amount that is pending today', () => {
    expect(forecastRunOutDate(buildSummary({ stockAmount: 6, amountPendingToday: 1 }), TODAY)).toBe(
      '2027-01-17',
    );
  });

  it('follows the weekdays of the schedule', () => {
    expect(forecastRunOutDate(buildSummary({ stockAmount: 3 }, { daysOfWeek: [7] }), TODAY)).toBe(
      '2027-01-31',
    );
  });

  it('returns null when the stock exactly covers a course', () => {
    expect(
      forecastRunOutDate(buildSummary({ stockAmount: 6 }, { endDate: '2027-01-18' }), TODAY),
    ).toBeNull();
  });

  it('has no rounding error with fractional amounts', () => {
    expect(forecastRunOutDate(buildSummary({ stockAmount: 0.3, doseAmount: 0.1 }), TODAY)).toBe(
      '2027-01-15',
    );
  });
});

describe('listSupplyAlerts', () => {
  it.each([
    [{ stockAmount: 8 }, []],
    [{ stockAmount: 7 }, [{ type: 'lowStock', dayCount: 7 }]],
    [{ stockAmount: 2, amountTakenSinceCount: 3 }, [{ type: 'outOfStock' }]],
    [{ expiryDate: '2027-02-12' }, []],
    [{ expiryDate: '2027-02-11' }, [{ type: 'expiring', dayCount: 30 }]],
    [{ expiryDate: '2027-01-12' }, [{ type: 'expiring', dayCount: 0 }]],
    [{ expiryDate: '2027-01-11' }, [{ type: 'expired' }]],
    [{ expiryDate: '2027-01-11', archived: true }, []],
  ])('for %j returns %j', (fields, expectedAlerts) => {
    expect(listSupplyAlerts(buildSummary(fields), TODAY)).toEqual(expectedAlerts);
  });
});
