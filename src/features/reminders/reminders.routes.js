import { RemindersScreen } from './RemindersScreen';

export const reminderRoutes = [{ name: 'Reminders', component: RemindersScreen }];
