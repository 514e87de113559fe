import { defineTable } from './defineTable';

export const profileTable = defineTable({
  name: 'profiles',
  columns: ['id', 'name', 'birthYear', 'color', 'allergies', 'createdAt', 'updatedAt'],
});

export const medicineTable = defineTable({
  name: 'medicines',
  columns: [
    'id',
    'profileId',
    'name',
    'strength',
    'form',
    'doseAmount',
    'doseUnit',
    'usage',
    'notes',
    'color',
    'archived',
    'paused',
    'minIntervalMinutes',
    'maxDosesPer24Hours',
    'stockAmount',
    'stockCountedAt',
    'expiryDate',
    'scheduleEffectiveFrom',
    'generatedThroughDate',
    'createdAt',
    'updatedAt',
  ],
  booleanColumns: ['archived', 'paused'],
});

export const medicinePhotoTable = defineTable({
  name: 'medicinePhotos',
  columns: ['id', 'medicineId', 'fileUri', 'width', 'height', 'sortOrder'],
});

export const scheduleTable = defineTable({
  name: 'schedules',
  columns: [
    'id',
    'medicineId',
    'type',
    'times',
    'daysOfWeek',
    'startDate',
    'endDate',
    'remindersOn',
    'doseAmount',
    'cycleActiveDays',
    'cycleInactiveDays',
  ],
  booleanColumns: ['remindersOn'],
  jsonColumns: ['times', 'daysOfWeek'],
});

export const doseEventTable = defineTable({
  name: 'doseEvents',
  columns: [
    'id',
    'medicineId',
    'profileId',
    'scheduledAt',
    'scheduledLocalDateTime',
    'takenAt',
    'takenLocalDateTime',
    'status',
    'amount',
    'doseUnit',
    'strength',
    'note',
    'snoozedUntil',
    'updatedAt',
  ],
});

export const vitalReadingTable = defineTable({
  name: 'vitalReadings',
  columns: [
    'id',
    'profileId',
    'metric',
    'value1',
    'value2',
    'unit',
    'measuredAt',
    'measuredLocalDateTime',
    'note',
    'updatedAt',
  ],
});

export const symptomEntryTable = defineTable({
  name: 'symptomEntries',
  columns: [
    'id',
    'profileId',
    'date',
    'mood',
    'tags',
    'severity',
    'text',
    'createdAt',
    'updatedAt',
  ],
  jsonColumns: ['tags'],
});

export const settingsTable = defineTable({
  name: 'settings',
  columns: [
    'id',
    'activeProfileId',
    'weightUnit',
    'glucoseUnit',
    'temperatureUnit',
    'themeMode',
    'lastExportAt',
    'lastFullExportAt',
    'exportCardDismissedAt',
    'reminderDetailsOn',
    'followUpRemindersOn',
    'notificationPermissionRequested',
  ],
  booleanColumns: ['reminderDetailsOn', 'followUpRemindersOn', 'notificationPermissionRequested'],
});

/** Every table of user records, parents before children. */
export const RECORD_TABLES = [
  profileTable,
  medicineTable,
  medicinePhotoTable,
  scheduleTable,
  doseEventTable,
  vitalReadingTable,
  symptomEntryTable,
];
