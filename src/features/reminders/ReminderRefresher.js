import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { syncReminders } from './reminderSync';

/**
 * Rewrites every trigger at launch and on return to the foreground, because a force stop or a
 * revoked permission clears alarms that the system still lists.
 */
export function ReminderRefresher() {
  const dispatch = useDispatch();
  const rewriteTriggers = useCallback(() => {
    dispatch(syncReminders({ isFullRewrite: true }));
  }, [dispatch]);

  useEffect(rewriteTriggers, [rewriteTriggers]);
  useForegroundEffect(rewriteTriggers);

  return null;
}
