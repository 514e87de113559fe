import { useDialog } from '../../components/ui';
import { useActiveProfile } from '../profiles/ActiveProfileContext';

/** Returns a function that shows the health-data warning and resolves with a boolean. */
export function useShareConfirmation() {
  const { name } = useActiveProfile();
  const { requestConfirmation } = useDialog();
  return () =>
    requestConfirmation({
      icon: 'user-shield',
      title: 'This file holds health data',
      message: `Anyone who gets it can read ${name}’s records, and the app you send it with may keep a copy. Share it only with people you trust.`,
      confirmLabel: 'Share',
    });
}
