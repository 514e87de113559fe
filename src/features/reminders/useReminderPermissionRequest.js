import { useDispatch } from 'react-redux';

import { showErrorToast } from '../../components/ui';
import { useServices } from '../../contexts/ServicesContext';
import { settingsApi } from '../../store/settings.api';
import { syncReminders } from './reminderSync';

function requestPermissionOnce(notifications) {
  return async (dispatch, getState) => {
    const { getSettings, updateSettings } = settingsApi.endpoints;
    const settings = getSettings.select()(getState()).data;
    const { permission } = await notifications.getSystemStatus({
      wasPermissionRequested: settings.notificationPermissionRequested,
    });
    if (permission !== 'notRequested') {
      return;
    }
    await notifications.requestPermission();
    await dispatch(
      updateSettings.initiate({ notificationPermissionRequested: true }, { track: false }),
    );
    await dispatch(syncReminders({ isFullRewrite: true }));
  };
}

/**
 * Returns an async function that shows the system's permission prompt if it was never shown. The
 * function never rejects, and finishes its work after the calling screen has closed.
 */
export function useReminderPermissionRequest() {
  const { notifications } = useServices();
  const dispatch = useDispatch();
  return () =>
    dispatch(requestPermissionOnce(notifications)).catch(() =>
      showErrorToast('Couldn’t ask to send reminders. Allow them in your phone’s settings.'),
    );
}
