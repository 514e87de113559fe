// The browser preview: the unchanged app, with stand-ins for what only a phone has.
import './preview.css';

import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { registerNotificationHandler } from '../src/features/reminders/notificationHandler';
import { createStore } from '../src/store/createStore';
import { createDevServices } from './createDevServices';
import { DevPanel } from './panel/DevPanel';
import { loadSample } from './sample/sample.api';

const DELIVERY_INTERVAL_MS = 1000;

async function startPreview() {
  const services = await createDevServices();
  const store = createStore(services);
  registerNotificationHandler(services, store);
  setInterval(services.notifications.deliverDueTriggers, DELIVERY_INTERVAL_MS);
  globalThis.devServices = services;

  const sampleName = new URLSearchParams(window.location.search).get('sample');
  if (sampleName) {
    await loadSample(store, sampleName);
  }

  registerRootComponent(() => <App services={services} store={store} />);

  const panelElement = document.body.appendChild(document.createElement('aside'));
  createRoot(panelElement).render(<DevPanel services={services} store={store} />);
}

startPreview();
