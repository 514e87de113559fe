// docs/export-format.md specifies the envelope.
import { normalizeText } from './text';
import { toLocalDateTime } from './time';

export const EXPORT_FORMAT = 'medcabinet-export';
export const EXPORT_VERSION = 1;

/** The envelope's arrays, parents before children. */
export const RECORD_KINDS = [
  'profiles',
  'medicines',
  'schedules',
  'doseEvents',
  'vitals',
  'symptoms',
];

// Android's clipboard fails near 1 MB, and a string takes two bytes per character.
const MAX_CLIPBOARD_CHARACTER_COUNT = 200_000;
// The length of a serialised taken dose, the most frequent record.
const TYPICAL_RECORD_CHARACTER_COUNT = 430;

/** Returns an object that has `getValue(kind)` for each of RECORD_KINDS. */
export function mapRecordKinds(getValue) {
  return Object.fromEntries(RECORD_KINDS.map((kind) => [kind, getValue(kind)]));
}

/** `records` has an array for each of RECORD_KINDS. */
export function serializeExportEnvelope(records, exportedAt) {
  return JSON.stringify({ format: EXPORT_FORMAT, version: EXPORT_VERSION, exportedAt, ...records });
}

export function exceedsClipboardCapacity(recordCount) {
  return recordCount * TYPICAL_RECORD_CHARACTER_COUNT > MAX_CLIPBOARD_CHARACTER_COUNT;
}

/** "yarrow-dad-2027-01-12-130542.json". Includes the seconds, because iOS rejects a used name. */
export function createExportFileName(scopeName, exportedAt) {
  const words = normalizeText(scopeName).match(/[a-z0-9]+/g) ?? [];
  const timestamp = toLocalDateTime(exportedAt).replace('T', '-').replace(':', '');
  const seconds = exportedAt.slice(17, 19);
  return `${['yarrow', ...words, timestamp + seconds].join('-')}.json`;
}
