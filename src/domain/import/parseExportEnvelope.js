import { indexById } from '../collections';
import { EXPORT_FORMAT, EXPORT_VERSION, mapRecordKinds } from '../exportEnvelope';
import { exportEnvelopeSchema, RECORD_SCHEMAS } from '../schemas/exportEnvelopeSchema';
import { createRecordError, describeIssue, InvalidExportError } from './importErrors';
import { assertEnvelopeIntegrity } from './integrity';
import { listRecordBatches } from './recordBatches';

const MAX_IMPORT_MEGABYTES = 100;
const VALIDATION_BATCH_SIZE = 1000;

const PARSE_OPTIONS = {
  // zod's own message for an enum repeats the received text, however long it is.
  errorMap: ({ options }, { defaultError }) => ({
    message: options ? `Expected one of ${options.join(', ')}` : defaultError,
  }),
};

export function assertImportSize(byteCount) {
  if (byteCount > MAX_IMPORT_MEGABYTES * 1_000_000) {
    throw new InvalidExportError(
      'tooLarge',
      `It is larger than ${MAX_IMPORT_MEGABYTES} MB, the most that Yarrow can import at once.`,
    );
  }
}

function parseJson(text) {
  // A character takes at least one byte.
  assertImportSize(text.length);
  // trim also removes a byte order mark.
  const json = text.trim();
  if (json === '') {
    throw new InvalidExportError('empty');
  }
  try {
    return JSON.parse(json);
  } catch {
    const explanation = json.includes(EXPORT_FORMAT)
      ? 'The export has been cut short or altered. Messaging apps can do this, so send it as a file.'
      : null;
    throw new InvalidExportError('notJson', explanation);
  }
}

function parseEnvelopeFields(input) {
  if (input?.format !== EXPORT_FORMAT) {
    throw new InvalidExportError('wrongFormat');
  }
  if (input.version !== EXPORT_VERSION) {
    const explanation =
      typeof input.version === 'number' && input.version > EXPORT_VERSION
        ? 'It was made by a newer version of Yarrow. Update the app, then try again.'
        : describeIssue(input, { path: ['version'], message: `Expected ${EXPORT_VERSION}` });
    throw new InvalidExportError('unsupportedVersion', explanation);
  }
  const { data, error } = exportEnvelopeSchema.safeParse(input);
  if (error) {
    throw new InvalidExportError('invalidField', describeIssue(input, error.issues[0]));
  }
  return data;
}

function parseRecord(kind, record, index) {
  const { data, error } = RECORD_SCHEMAS[kind].safeParse(record, PARSE_OPTIONS);
  if (error) {
    throw createRecordError({ kind, index, record }, error.issues[0]);
  }
  return data;
}

/** A dose without doseUnit has no copy of its medicine's fields, so it gets the current ones. */
function completeDoseUnits({ medicines, doseEvents }) {
  const medicinesById = indexById(medicines);
  return doseEvents.map((dose) => {
    const { doseUnit, strength } = medicinesById.get(dose.medicineId);
    return dose.doseUnit ? dose : { ...dose, doseUnit, strength: dose.strength ?? strength };
  });
}

/**
 * Resolves with `exportedAt` and the validated records by kind, or rejects with InvalidExportError.
 * Awaits `onProgress(fraction)` after each batch, which lets the caller yield to the event loop.
 */
export async function parseExportEnvelope(text, onProgress) {
  const { exportedAt, ...inputRecords } = parseEnvelopeFields(parseJson(text));
  const records = mapRecordKinds(() => []);
  for (const { kind, batch, progress } of listRecordBatches(inputRecords, VALIDATION_BATCH_SIZE)) {
    for (const record of batch) {
      records[kind].push(parseRecord(kind, record, records[kind].length));
    }
    await onProgress?.(progress);
  }
  assertEnvelopeIntegrity(records);
  return { exportedAt, ...records, doseEvents: completeDoseUnits(records) };
}
