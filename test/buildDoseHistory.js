import { buildDoseEvent } from './builders';

const FIRST_HOUR = 8;

/** Returns a dose per status in `statusesByDate`, at hourly times from 08:00 on each date. */
export function buildDoseHistory(statusesByDate, overrides) {
  return Object.entries(statusesByDate).flatMap(([date, statuses]) =>
    statuses.map((status, index) => {
      const hour = String(FIRST_HOUR + index).padStart(2, '0');
      return buildDoseEvent({ scheduledLocalDateTime: `${date}T${hour}:00`, status, ...overrides });
    }),
  );
}
