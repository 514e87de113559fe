import { useEffect } from 'react';

import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useGetNextRefreshInstantQuery, useRefreshDoseEventsMutation } from './doses.api';

/** Refreshes dose events at launch, on return to the foreground, and at each deadline. */
export function DoseRefresher() {
  const [refreshDoseEvents] = useRefreshDoseEventsMutation();

  useEffect(() => {
    refreshDoseEvents();
  }, [refreshDoseEvents]);

  useForegroundEffect(refreshDoseEvents);

  // fulfilledTimeStamp restarts the timer when it fired early and the instant is unchanged.
  const { data: refreshInstant, fulfilledTimeStamp } = useGetNextRefreshInstantQuery();
  useEffect(() => {
    if (!refreshInstant) {
      return undefined;
    }
    const timerId = setTimeout(() => refreshDoseEvents(), Date.parse(refreshInstant) - Date.now());
    return () => clearTimeout(timerId);
  }, [refreshInstant, fulfilledTimeStamp, refreshDoseEvents]);

  return null;
}
