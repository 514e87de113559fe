const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+) +)?(\d+) *\/ *(\d+)$/;
// Matches text that is a decimal in one region and a grouped integer in another.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const NOT_A_NUMBER_MESSAGE = 'Enter just a number, like 2 or 0.5';

function normalizeNumberText(text) {
  return (
    text
      // NFKC would otherwise turn "1½" into "11⁄2".
      .replace(/[¼-¾⅐-⅞]/g, ' $&')
      .normalize('NFKC')
      .replace('⁄', '/')
      // Both Arabic-Indic digit ranges start at a multiple of 16.
      .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => digit.charCodeAt(0) % 16)
      .replace('\u066b', '.')
      .trim()
  );
}

function parseFraction([text, whole = '0', numerator, denominator]) {
  // An improper fraction is usually a typing error: "11/2" for "1 1/2", or "120/80".
  if (Number(numerator) >= Number(denominator)) {
    return { error: `“${text}” is unclear. Enter one number, like 1.5` };
  }
  return { value: Number(whole) + Number(numerator) / Number(denominator) };
}

/** Parses a typed non-negative number. Returns `{ value }`, or `{ error }` with text for users. */
export function parseDecimal(input) {
  const text = normalizeNumberText(input);
  if (text === '') {
    return { error: 'Enter a number' };
  }
  if (text.length > 24) {
    return { error: 'That is too long for a number' };
  }
  const fractionMatch = FRACTION_PATTERN.exec(text);
  if (fractionMatch) {
    return parseFraction(fractionMatch);
  }
  if (!DECIMAL_PATTERN.test(text)) {
    return { error: NOT_A_NUMBER_MESSAGE };
  }
  const value = Number(text.replace(',', '.'));
  if (AMBIGUOUS_PATTERN.test(text)) {
    const [separator] = text.match(/[.,]/);
    const integerText = text.replace(separator, '');
    const decimalText = formatDecimalInput(value, separator);
    return { error: `“${text}” can be read two ways. Enter ${integerText} or ${decimalText}` };
  }
  return { value };
}

/** Returns ungrouped text that parseDecimal reads back as exactly `value`. */
export function formatDecimalInput(value, decimalSeparator) {
  const text = String(value).replace('.', decimalSeparator);
  return AMBIGUOUS_PATTERN.test(text) ? `${text}0` : text;
}
