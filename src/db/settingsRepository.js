import { settingsTable } from './tables';

const SETTINGS_ROW_ID = 1;

export function getSettings(database) {
  return settingsTable.findById(database, SETTINGS_ROW_ID);
}

export function updateSettings(database, changes) {
  return settingsTable.updateByIds(database, [SETTINGS_ROW_ID], changes);
}
