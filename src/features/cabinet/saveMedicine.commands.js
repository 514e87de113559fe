import {
  listMedicinesByIds,
  replaceMedicinePhotos,
  replaceSchedules,
} from '../../db/medicineRepository';
import { medicineTable } from '../../db/tables';
import { indexById } from '../../domain/collections';
import { hasChangedFields } from '../../domain/records';
import { getStartOfDay, toLocalDate, toLocalDateTime } from '../../domain/time';
import { generateDoseEvents, reconcileDoseEvents } from '../doses/doseGeneration.commands';
import { runPhotoTransaction } from '../photos/photos.commands';

function createBlankMedicine({ services, now }, { profileId, includesEarlierDoses = true }) {
  const today = toLocalDate(now);
  return {
    id: services.createId(),
    profileId,
    archived: false,
    paused: false,
    scheduleEffectiveFrom: includesEarlierDoses ? getStartOfDay(today) : toLocalDateTime(now),
    generatedThroughDate: today,
    createdAt: now,
    schedules: [],
  };
}

async function loadMedicine(context, request) {
  if (!request.medicineId) {
    return createBlankMedicine(context, request);
  }
  const [medicine] = await listMedicinesByIds(context.database, [request.medicineId]);
  if (!medicine) {
    throw new Error(`Medicine not found: id=${request.medicineId}`);
  }
  return medicine;
}

function hasChangedSchedules(storedSchedules, schedules) {
  const storedSchedulesById = indexById(storedSchedules);
  return (
    storedSchedules.length !== schedules.length ||
    schedules.some((schedule) =>
      hasChangedFields(storedSchedulesById.get(schedule.id) ?? {}, schedule),
    )
  );
}

async function savePhotos({ database, services }, medicineId, photos) {
  const records = [];
  for (const [sortOrder, photo] of photos.entries()) {
    const id = photo.id ?? services.createId();
    const fileUri =
      photo.fileUri ?? (await services.photoStorage.savePhoto(photo.temporaryUri, id));
    records.push({ ...photo, id, medicineId, fileUri, sortOrder });
  }
  await replaceMedicinePhotos(database, medicineId, records);
}

async function writeMedicine(context, request) {
  const { database, services, now } = context;
  const { stockAmount, ...fields } = request.fields;

  await generateDoseEvents(context);
  const medicine = await loadMedicine(context, request);
  const schedules = request.schedules.map((schedule) => ({
    ...schedule,
    id: schedule.id ?? services.createId(),
    medicineId: medicine.id,
  }));

  if (hasChangedFields(medicine, fields) || hasChangedSchedules(medicine.schedules, schedules)) {
    await medicineTable.upsertRecords(database, [{ ...medicine, ...fields, updatedAt: now }]);
    await replaceSchedules(database, medicine.id, schedules);
    await reconcileDoseEvents(context, [medicine.id]);
  }
  if (stockAmount !== undefined) {
    await medicineTable.updateByIds(database, [medicine.id], { stockAmount, stockCountedAt: now });
  }
  if (request.photos) {
    await savePhotos(context, medicine.id, request.photos);
  }
  return medicine.id;
}

/**
 * Creates or edits a medicine and returns its id. `request` holds:
 *   medicineId  to edit; or profileId and includesEarlierDoses to create
 *   fields      of medicineFieldsSchema; a defined stockAmount is a recount
 *   schedules   of scheduleFieldsSchema, with `id` when already stored
 *   photos      optional; stored photos, and `{ temporaryUri, width, height }` for new ones
 */
export function saveMedicine(context, request) {
  return runPhotoTransaction(context, () => writeMedicine(context, request));
}
