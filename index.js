import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './src/App';
import { registerNotificationHandler } from './src/features/reminders/notificationHandler';
import { createServices } from './src/native/createServices';
import { createStore } from './src/store/createStore';

preventAutoHideAsync();

const services = createServices();
const store = createStore(services);
registerNotificationHandler(services, store);

registerRootComponent(() => <App services={services} store={store} />);
