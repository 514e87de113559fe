import { createHouseholdScene } from '../support/scene';

export const settingsScenes = [
  createHouseholdScene('settings', 'Settings'),
  createHouseholdScene('settings-about', 'Settings', [/^About Yarrow/]),
  createHouseholdScene('settings-erase-dialog', 'Settings', ['Erase all data']),
];
