import * as fc from 'fast-check';

import { calculateRoundTicks, createLinearScale } from '../chartScale';

describe('calculateRoundTicks', () => {
  it.each([
    [79, 142, {}, [60, 80, 100, 120, 140, 160]],
    [0, 5, { intervalCount: 3 }, [0, 2, 4, 6]],
    [0, 0, {}, [0, 1]],
    [36.6, 37, { minStep: 0.1 }, [36.6, 36.7, 36.8, 36.9, 37]],
  ])('returns round ticks from %s to %s', (min, max, options, expectedTicks) => {
    expect(calculateRoundTicks(min, max, options)).toEqual(expectedTicks);
  });

  it('encloses any range with at most six ticks', () => {
    const hundredths = fc.integer({ min: 0, max: 90_000 });
    fc.assert(
      fc.property(hundredths, hundredths, (start, span) => {
        const [min, max] = [start / 100, (start + span) / 100];
        const ticks = calculateRoundTicks(min, max, { minStep: 0.1 });

        expect(ticks[0]).toBeLessThanOrEqual(min);
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(max);
        expect(ticks.length).toBeLessThanOrEqual(6);
      }),
    );
  });
});

describe('createLinearScale', () => {
  it('maps onto a descending range', () => {
    expect([60, 85, 160].map(createLinearScale([60, 160], [200, 0]))).toEqual([200, 150, 0]);
  });
});
