import { INSERT_BATCH_SIZE } from '../../db/defineTable';
import { getTableOfKind, listRecordsToMerge } from '../../db/exportRepository';
import { listProfiles } from '../../db/profileRepository';
import { mapRecordKinds, RECORD_KINDS } from '../../domain/exportEnvelope';
import { InvalidExportError } from '../../domain/import/importErrors';
import { planImport } from '../../domain/import/planImport';
import { listRecordBatches } from '../../domain/import/recordBatches';
import { summarizeImport } from '../../domain/import/summarizeImport';
import {
  generateDoseEvents,
  reconcileDoseEvents,
  refreshDoseEvents,
} from '../doses/doseGeneration.commands';
import { getHousehold, setActiveProfile } from '../profiles/profiles.commands';

async function loadImportPlan({ database, now }, envelope) {
  return planImport(envelope, await listRecordsToMerge(database, envelope), now);
}

/** Returns `{ summary }`, or `{ refusal: { code, explanation } }` when an id belongs to another record. */
export async function previewImport(context, { envelope }) {
  try {
    const plan = await loadImportPlan(context, envelope);
    return { summary: summarizeImport(plan, envelope, await listProfiles(context.database)) };
  } catch (error) {
    if (error instanceof InvalidExportError) {
      return { refusal: { code: error.code, explanation: error.explanation } };
    }
    throw error;
  }
}

function listRecordsToWrite({ added, updated }) {
  return added.concat(updated.map((change) => change.current));
}

async function writePlan(database, plan, onProgress) {
  for (const kind of RECORD_KINDS) {
    const removedIds = plan[kind].removed.map((record) => record.id);
    await getTableOfKind(kind).deleteByIds(database, removedIds);
  }
  const records = mapRecordKinds((kind) => listRecordsToWrite(plan[kind]));
  for (const { kind, batch, progress } of listRecordBatches(records, INSERT_BATCH_SIZE)) {
    await getTableOfKind(kind).upsertRecords(database, batch);
    onProgress?.(progress);
  }
}

function listAffectedMedicineIds({ medicines, schedules, doseEvents }) {
  const childRecords = [schedules, doseEvents].flatMap(listRecordsToWrite);
  return [
    ...new Set([
      ...listRecordsToWrite(medicines).map((medicine) => medicine.id),
      ...childRecords.map((record) => record.medicineId),
    ]),
  ];
}

/** Merges the result of parseExportEnvelope into the database. Call it inside a transaction. */
export async function importEnvelope(context, { envelope, onProgress }) {
  // Without a stored choice the oldest profile is active, and an imported one can be older.
  const { activeProfile } = await getHousehold(context);
  if (activeProfile) {
    await setActiveProfile(context, activeProfile.id);
  }

  await generateDoseEvents(context);
  const plan = await loadImportPlan(context, envelope);
  await writePlan(context.database, plan, onProgress);
  await reconcileDoseEvents(context, listAffectedMedicineIds(plan));
  await refreshDoseEvents(context);
}
