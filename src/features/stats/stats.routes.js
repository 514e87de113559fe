import { DoseHistoryScreen } from './DoseHistoryScreen';

export const statsRoutes = [{ name: 'DoseHistory', component: DoseHistoryScreen }];
