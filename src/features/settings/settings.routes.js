import { AboutScreen } from './AboutScreen';

export const settingsRoutes = [{ name: 'About', component: AboutScreen }];
