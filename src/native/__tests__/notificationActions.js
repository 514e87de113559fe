import { notifeeModule } from '../../../test/fakes/fakeNotifeeModule';
import { notifications } from '../notifications';

export const TRIGGER = {
  id: 'dose/sam/2027-01-12T20:00',
  kind: 'dose',
  title: 'Time for Sam’s medicine',
  body: '1 medicine due at 20:00',
  timestamp: Date.parse('2027-01-12T20:00:00Z'),
  hasActions: true,
};

/** Resolves with what the native module received, after Notifee's validation. */
export async function scheduleTrigger(overrides) {
  await notifications.scheduleTriggers([{ ...TRIGGER, ...overrides }]);
  const [notification, trigger] = notifeeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

export function getSystemStatus(wasPermissionRequested = true) {
  return notifications.getSystemStatus({ wasPermissionRequested });
}
