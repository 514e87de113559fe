import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';

export const exportRoutes = [{ name: 'Export', component: ExportScreen }];

/** Also reachable from First run, where there is no active profile. */
export const importRoutes = [{ name: 'Import', component: ImportScreen }];
