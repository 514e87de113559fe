const MAX_QUOTED_LENGTH = 40;

const RECORD_LABELS = {
  profiles: 'Profile',
  medicines: 'Medicine',
  schedules: 'Schedule',
  doseEvents: 'Dose',
  vitals: 'Reading',
  symptoms: 'Diary entry',
};

/**
 * The reason that an import is refused. `explanation` is text for users, where there is more to say
 * than `code`: 'empty', 'tooLarge', 'notJson', 'wrongFormat', 'unsupportedVersion' or 'invalidField'.
 */
export class InvalidExportError extends Error {
  constructor(code, explanation = null) {
    super(`Invalid export: code=${code}, explanation=${explanation}`);
    this.name = 'InvalidExportError';
    this.code = code;
    this.explanation = explanation;
  }
}

function quoteText(text) {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

function describeValue(value) {
  if (typeof value === 'object') {
    return 'not valid';
  }
  return typeof value === 'string' ? quoteText(value) : String(value);
}

/** Describes a zod issue of `input`: "doseAmount is -1. Enter an amount above 0." */
export function describeIssue(input, { path, message, validation }) {
  // The form's message for a date assumes a picker.
  const reason = validation === 'date' ? 'Expected a date like 2027-01-12' : message;
  const field = path[0] ?? 'the record';
  const value = path.reduce((parent, key) => parent?.[key], input) ?? null;
  return value === null
    ? `${field} is missing.`
    : `${field} is ${describeValue(value)}. ${reason}.`;
}

/** Returns the error for `record`, at `index` of the array `kind`. `issue` is `{ path, message }`. */
export function createRecordError({ kind, index, record }, issue) {
  const hasName = typeof record?.name === 'string' && record.name !== '';
  const name = hasName ? ` (${quoteText(record.name)})` : '';
  return new InvalidExportError(
    'invalidField',
    `${RECORD_LABELS[kind]} ${index + 1}${name}: ${describeIssue(record, issue)}`,
  );
}

/** Throws for the first of `records[kind]` that fails `isValid`, naming its `field`. */
export function assertEachRecord(records, kind, { field, message, isValid }) {
  const index = records[kind].findIndex((record) => !isValid(record));
  if (index !== -1) {
    throw createRecordError(
      { kind, index, record: records[kind][index] },
      { path: [field], message },
    );
  }
}
