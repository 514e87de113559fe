import { createContext, useContext, useEffect, useState } from 'react';

import { MINUTE_MS, toLocalDate } from '../domain/time';
import { useForegroundEffect } from '../hooks/useForegroundEffect';

const NowContext = createContext(null);
const TodayContext = createContext(null);

export function getCurrentInstant() {
  return new Date().toISOString();
}

export function ClockProvider({ children }) {
  const [now, setNow] = useState(getCurrentInstant);

  useEffect(() => {
    let timerId;
    function scheduleTick() {
      const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
      timerId = setTimeout(() => {
        setNow(getCurrentInstant());
        scheduleTick();
      }, delayMs);
    }
    scheduleTick();
    return () => clearTimeout(timerId);
  }, []);

  // Timers do not run in the background.
  useForegroundEffect(() => setNow(getCurrentInstant()));

  return (
    <TodayContext value={toLocalDate(now)}>
      <NowContext value={now}>{children}</NowContext>
    </TodayContext>
  );
}

/** The current instant for display. It updates at the start of each minute. */
export function useNow() {
  return useContext(NowContext);
}

/** Today's date. It updates at midnight. */
export function useToday() {
  return useContext(TodayContext);
}
