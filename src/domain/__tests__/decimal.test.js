import * as fc from 'fast-check';

import { formatDecimalInput, parseDecimal } from '../decimal';

describe('parseDecimal', () => {
  it.each([
    ['2,5', 2.5],
    ['2.5', 2.5],
    [' 2.5 ', 2.5],
    ['.5', 0.5],
    ['1/2', 0.5],
    ['½', 0.5],
    ['1½', 1.5],
    ['1 1/2', 1.5],
    ['0,125', 0.125],
    ['2.', 2],
    ['1000', 1000],
    ['２．５', 2.5],
    ['٢٫٥', 2.5],
    ['\u00a07', 7],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseDecimal(text)).toEqual({ value });
  });

  it.each([
    ['1,000', '“1,000” can be read two ways. Enter 1000 or 1'],
    ['1.000', '“1.000” can be read two ways. Enter 1000 or 1'],
    ['3.125', '“3.125” can be read two ways. Enter 3125 or 3.1250'],
  ])('refuses "%s" as ambiguous and names both readings', (text, error) => {
    expect(parseDecimal(text)).toEqual({ error });
  });

  it.each(['5 mg', '1e3', '-1', '1.2.3', '1 2', '0x10', 'Infinity', '.'])(
    'refuses "%s" as not a number',
    (text) => {
      expect(parseDecimal(text)).toEqual({ error: 'Enter just a number, like 2 or 0.5' });
    },
  );

  it.each(['11/2', '120/80', '1/0'])('refuses the improper fraction %s', (text) => {
    expect(parseDecimal(text)).toEqual({
      error: `“${text}” is unclear. Enter one number, like 1.5`,
    });
  });

  it('refuses oversized input', () => {
    expect(parseDecimal('9'.repeat(400))).toEqual({ error: 'That is too long for a number' });
  });

  it('returns a finite value or an error for mutations of valid input', () => {
    const mutatedText = fc
      .tuple(
        fc.constantFrom('2,5', '0.125', '1 1/2', '½', '120'),
        fc.nat(5),
        fc.nat(2),
        fc.oneof(
          fc.string({ unit: 'binary' }),
          fc.string({ unit: fc.constantFrom(...'0123456789.,/ ½e-') }),
        ),
      )
      .map(
        ([text, index, deleteCount, insertion]) =>
          text.slice(0, index) + insertion + text.slice(index + deleteCount),
      );

    fc.assert(
      fc.property(mutatedText, (text) => {
        const { value, error } = parseDecimal(text);
        expect(Number.isFinite(value)).toBe(error === undefined);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});

describe('formatDecimalInput', () => {
  it('does not group digits', () => {
    expect(formatDecimalInput(10000, '.')).toBe('10000');
  });

  it('returns text that parses back to the same value', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 2_000_000 }),
        fc.constantFrom('.', ','),
        (thousandths, separator) => {
          const value = thousandths / 1000;
          expect(parseDecimal(formatDecimalInput(value, separator))).toEqual({ value });
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});
