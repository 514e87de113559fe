import { showErrorToast } from '../../components/ui';
import { useServices } from '../../contexts/ServicesContext';

/** Returns a function that opens the system's 'notifications', 'alarms' or 'battery' page. */
export function useSystemSettingsLink() {
  const { notifications } = useServices();
  return (page) =>
    notifications
      .openSystemSettings(page)
      .catch(() =>
        showErrorToast('Couldn’t open that page. Find Yarrow in your phone’s settings.'),
      );
}
