import { openDatabaseAsync } from 'expo-sqlite';

export function openDatabase() {
  // Without useNewConnection, a second open on Android can close the first handle.
  return openDatabaseAsync('yarrow.db', { useNewConnection: true });
}
