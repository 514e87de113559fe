import { cabinetScenes } from './cabinetScenes';
import { failureScenes } from './failureScenes';
import { healthScenes } from './healthScenes';
import { importExportScenes } from './importExportScenes';
import { profileScenes } from './profileScenes';
import { reminderScenes } from './reminderScenes';
import { reportScenes } from './reportScenes';
import { settingsScenes } from './settingsScenes';
import { statsScenes } from './statsScenes';
import { todayScenes } from './todayScenes';

export const SCENES = [
  ...profileScenes,
  ...todayScenes,
  ...cabinetScenes,
  ...healthScenes,
  ...statsScenes,
  ...reportScenes,
  ...reminderScenes,
  ...importExportScenes,
  ...settingsScenes,
  ...failureScenes,
];
