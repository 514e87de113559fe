// Column names equal the record field names. src/domain/time.js defines the time formats.
export const initialSchema = `
CREATE TABLE profiles (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  birthYear INTEGER,
  color TEXT NOT NULL,
  allergies TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT
) STRICT;

CREATE TABLE medicines (
  id TEXT PRIMARY KEY,
  profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  strength TEXT,
  form TEXT NOT NULL CHECK (
    form IN ('tablet', 'capsule', 'liquid', 'injection', 'inhaler', 'drops', 'cream', 'other')
  ),
  doseAmount REAL NOT NULL CHECK (doseAmount > 0),
  doseUnit TEXT NOT NULL,
  usage TEXT,
  notes TEXT,
  color TEXT,
  archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
  paused INTEGER NOT NULL CHECK (paused IN (0, 1)),
  minIntervalMinutes INTEGER CHECK (minIntervalMinutes > 0),
  maxDosesPer24Hours INTEGER CHECK (maxDosesPer24Hours > 0),
  stockAmount REAL CHECK (stockAmount >= 0),
  stockCountedAt TEXT,
  expiryDate TEXT,
  scheduleEffectiveFrom TEXT NOT NULL,
  generatedThroughDate TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT,
  UNIQUE (profileId, id),
  CHECK (stockAmount IS NULL OR stockCountedAt IS NOT NULL)
) STRICT;

CREATE TABLE medicinePhotos (
  id TEXT PRIMARY KEY,
  medicineId TEXT NOT NULL REFERENCES medicines (id) ON DELETE CASCADE,
  fileUri TEXT NOT NULL,
  width INTEGER NOT NULL CHECK (width > 0),
  height INTEGER NOT NULL CHECK (height > 0),
  sortOrder INTEGER NOT NULL
) STRICT;
CREATE INDEX medicinePhotosByMedicine ON medicinePhotos (medicineId, sortOrder);

CREATE TABLE schedules (
  id TEXT PRIMARY KEY,
  medicineId TEXT NOT NULL REFERENCES medicines (id) ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('fixed', 'asNeeded')),
  times TEXT NOT NULL CHECK (json_type(times) = 'array'),
  daysOfWeek TEXT NOT NULL CHECK (json_type(daysOfWeek) = 'array'),
  startDate TEXT NOT NULL,
  endDate TEXT CHECK (endDate >= startDate),
  remindersOn INTEGER NOT NULL CHECK (remindersOn IN (0, 1)),
  doseAmount REAL CHECK (doseAmount > 0),
  cycleActiveDays INTEGER CHECK (cycleActiveDays > 0),
  cycleInactiveDays INTEGER CHECK (cycleInactiveDays >= 0),
  CHECK ((cycleActiveDays IS NULL) = (cycleInactiveDays IS NULL))
) STRICT;
CREATE INDEX schedulesByMedicine ON schedules (medicineId);

CREATE TABLE doseEvents (
  id TEXT PRIMARY KEY,
  medicineId TEXT NOT NULL,
  profileId TEXT NOT NULL,
  scheduledAt TEXT,
  scheduledLocalDateTime TEXT,
  takenAt TEXT,
  takenLocalDateTime TEXT,
  status TEXT NOT NULL CHECK (status IN ('pending', 'taken', 'skipped', 'missed')),
  amount REAL NOT NULL CHECK (amount > 0),
  doseUnit TEXT NOT NULL,
  strength TEXT,
  note TEXT,
  snoozedUntil TEXT,
  updatedAt TEXT,
  FOREIGN KEY (profileId, medicineId) REFERENCES medicines (profileId, id) ON DELETE CASCADE,
  CHECK ((scheduledAt IS NULL) = (scheduledLocalDateTime IS NULL)),
  CHECK ((takenAt IS NULL) = (takenLocalDateTime IS NULL)),
  CHECK ((status = 'taken') = (takenAt IS NOT NULL)),
  CHECK (scheduledAt IS NOT NULL OR status = 'taken')
) STRICT;
CREATE INDEX doseEventsByProfile
  ON doseEvents (profileId, coalesce(scheduledLocalDateTime, takenLocalDateTime));
CREATE UNIQUE INDEX doseEventsByScheduledTime ON doseEvents (medicineId, scheduledLocalDateTime);
CREATE INDEX doseEventsByTakenTime ON doseEvents (medicineId, takenAt, amount);
CREATE INDEX pendingDoseEvents ON doseEvents (scheduledAt) WHERE status = 'pending';

-- Derived from scheduled doseEvents by the triggers below, and written by nothing else.
-- A streak then reads one row per day instead of one per dose.
CREATE TABLE dailyDoseCounts (
  profileId TEXT NOT NULL,
  date TEXT NOT NULL,
  scheduledCount INTEGER NOT NULL,
  takenCount INTEGER NOT NULL,
  skippedCount INTEGER NOT NULL,
  missedCount INTEGER NOT NULL,
  PRIMARY KEY (profileId, date)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER countInsertedDose AFTER INSERT ON doseEvents BEGIN
  ${buildCountAdjustment('NEW', 1)}
END;
CREATE TRIGGER countUpdatedDose
AFTER UPDATE OF profileId, scheduledLocalDateTime, status ON doseEvents BEGIN
  ${buildCountAdjustment('NEW', 1)}
  ${buildCountAdjustment('OLD', -1)}
END;
CREATE TRIGGER countDeletedDose AFTER DELETE ON doseEvents BEGIN
  ${buildCountAdjustment('OLD', -1)}
END;
CREATE TRIGGER deleteEmptyDailyCount AFTER UPDATE ON dailyDoseCounts
WHEN NEW.scheduledCount = 0 BEGIN
  DELETE FROM dailyDoseCounts WHERE profileId = NEW.profileId AND date = NEW.date;
END;

CREATE TABLE vitalReadings (
  id TEXT PRIMARY KEY,
  profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
  metric TEXT NOT NULL CHECK (
    metric IN ('bp', 'weight', 'heartRate', 'glucose', 'temperature', 'spo2')
  ),
  value1 REAL NOT NULL CHECK (value1 > 0),
  value2 REAL CHECK (value2 < value1),
  unit TEXT NOT NULL,
  measuredAt TEXT NOT NULL,
  measuredLocalDateTime TEXT NOT NULL,
  note TEXT,
  updatedAt TEXT,
  CHECK ((metric = 'bp') = (value2 IS NOT NULL))
) STRICT;
CREATE INDEX vitalReadingsByMetric
  ON vitalReadings (profileId, metric, measuredLocalDateTime, measuredAt, id);

CREATE TABLE symptomEntries (
  id TEXT PRIMARY KEY,
  profileId TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  mood INTEGER NOT NULL CHECK (mood BETWEEN 1 AND 5),
  tags TEXT NOT NULL CHECK (json_type(tags) = 'array'),
  severity INTEGER CHECK (severity BETWEEN 1 AND 10),
  text TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT
) STRICT;
CREATE INDEX symptomEntriesByDate ON symptomEntries (profileId, date, createdAt, id);

-- One row. A NULL unit means the default for the device's region.
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  activeProfileId TEXT REFERENCES profiles (id) ON DELETE SET NULL,
  weightUnit TEXT CHECK (weightUnit IN ('kg', 'lb')),
  glucoseUnit TEXT CHECK (glucoseUnit IN ('mmolL', 'mgdL')),
  temperatureUnit TEXT CHECK (temperatureUnit IN ('celsius', 'fahrenheit')),
  themeMode TEXT NOT NULL DEFAULT 'system' CHECK (themeMode IN ('system', 'light', 'dark')),
  lastExportAt TEXT,
  lastFullExportAt TEXT,
  exportCardDismissedAt TEXT,
  reminderDetailsOn INTEGER NOT NULL DEFAULT 0 CHECK (reminderDetailsOn IN (0, 1)),
  followUpRemindersOn INTEGER NOT NULL DEFAULT 1 CHECK (followUpRemindersOn IN (0, 1)),
  notificationPermissionRequested INTEGER NOT NULL DEFAULT 0
    CHECK (notificationPermissionRequested IN (0, 1))
) STRICT;
INSERT INTO settings (id) VALUES (1);
`;

/** Returns trigger SQL that adds `delta` to the counts of the dose in `row` ('NEW' or 'OLD'). */
function buildCountAdjustment(row, delta) {
  return `
    INSERT INTO dailyDoseCounts
    SELECT ${row}.profileId, substr(${row}.scheduledLocalDateTime, 1, 10), ${delta},
      ${delta} * (${row}.status = 'taken'),
      ${delta} * (${row}.status = 'skipped'),
      ${delta} * (${row}.status = 'missed')
    WHERE ${row}.scheduledLocalDateTime IS NOT NULL
    ON CONFLICT DO UPDATE SET
      scheduledCount = scheduledCount + excluded.scheduledCount,
      takenCount = takenCount + excluded.takenCount,
      skippedCount = skippedCount + excluded.skippedCount,
      missedCount = missedCount + excluded.missedCount;`;
}
