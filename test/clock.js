import { toInstant } from '../src/domain/time';

// Every test starts in this zone at this time: a Tuesday, when London is on UTC.
export const DEFAULT_TIME_ZONE = 'Europe/London';
export const DEFAULT_LOCAL_DATE_TIME = '2027-01-12T09:00';

export function setTimeZone(timeZone) {
  globalThis.setProcessTimeZone(timeZone);
}

/** `dateTime` is a localDateTime, with optional seconds, or an instant. No timer fires. */
export function setSystemTime(dateTime) {
  jest.setSystemTime(new Date(toInstant(dateTime)));
}
