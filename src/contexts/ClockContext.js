import { createContext, useContext, useEffect, useState } from 'react';

import { MINUTE_MS, toLocalDate } from '../domain/time';
import { useForegroundEffect } from '../hooks/useForegroundEffect';

const NowContext = createContext(null);
const TodayContext = createContext(null);

export function getCurrentInstant() {
  return new Date().toISOString();
}

export function ClockProvider({ children }) {
  // A Date, so that each tick is a new state and schedules the next one.
  const [currentTime, setCurrentTime] = useState(() => new Date());

  useEffect(() => {
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
    const timerId = setTimeout(() => setCurrentTime(new Date()), delayMs);
    return () => clearTimeout(timerId);
  }, [currentTime]);

  // Timers do not run in the background.
  useForegroundEffect(() => setCurrentTime(new Date()));

  const now = currentTime.toISOString();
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
