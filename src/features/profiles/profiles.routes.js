import { ProfileFormScreen } from './ProfileFormScreen';

export const profileRoutes = [{ name: 'ProfileForm', component: ProfileFormScreen, isModal: true }];
