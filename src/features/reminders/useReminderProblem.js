import { useDispatch, useSelector } from 'react-redux';

import { selectReminderProblem } from './reminders.slice';
import { syncReminders } from './reminderSync';
import { useReminderPermissionRequest } from './useReminderPermissionRequest';
import { useSystemSettingsLink } from './useSystemSettingsLink';

/** Describes why reminders may not arrive and the action that fixes it, or returns null. */
export function useReminderProblem() {
  const dispatch = useDispatch();
  const openSystemSettings = useSystemSettingsLink();
  const requestPermission = useReminderPermissionRequest();

  switch (useSelector(selectReminderProblem)) {
    case 'notRequested':
      return {
        icon: 'bell',
        title: 'Reminders need your permission',
        message: 'Yarrow can’t remind you about doses until you allow its notifications.',
        action: { label: 'Allow notifications', onPress: requestPermission },
      };
    case 'denied':
      return {
        icon: 'bell-slash',
        title: 'Reminders can’t reach you',
        message: 'Notifications are turned off for Yarrow. You can still log doses.',
        action: { label: 'Open settings', onPress: () => openSystemSettings('notifications') },
      };
    case 'syncFailed':
      return {
        icon: 'exclamation-triangle',
        title: 'Some reminders aren’t set',
        message: 'Yarrow couldn’t update them. If this keeps happening, restart your phone.',
        action: {
          label: 'Try again',
          onPress: () => dispatch(syncReminders({ isFullRewrite: true })),
        },
      };
    case 'inexact':
      return {
        icon: 'stopwatch',
        title: 'Reminders may come late',
        message: 'For reminders on the minute, let Yarrow set alarms on this phone.',
        action: { label: 'Allow alarms', onPress: () => openSystemSettings('alarms') },
      };
    default:
      return null;
  }
}
