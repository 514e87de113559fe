// The model shares no code with src/, so that one fault cannot appear on both sides of a comparison.
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

export function getNow() {
  return new Date().toISOString();
}

export function getCurrentLocalDateTime() {
  const offsetMs = new Date().getTimezoneOffset() * MINUTE_MS;
  return new Date(Date.now() - offsetMs).toISOString().slice(0, 16);
}

export function getToday() {
  return getCurrentLocalDateTime().slice(0, 10);
}

export function toInstant(localDateTime) {
  return new Date(localDateTime).toISOString();
}

export function getMinutesSince(instant) {
  return (Date.now() - Date.parse(instant)) / MINUTE_MS;
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDays(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getWeekday(date) {
  return new Date(date).getUTCDay() || 7;
}
