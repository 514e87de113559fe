import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import { runInTransaction } from '../db/transaction';

export const ALL_TAGS = [
  'Profile',
  'Settings',
  'Medicine',
  'DoseEvent',
  'VitalReading',
  'SymptomEntry',
];

/** Each feature injects its endpoints in its own `.api.js` file. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery(),
  tagTypes: ALL_TAGS,
  endpoints: () => ({}),
});

/**
 * Returns a queryFn that calls `operation({ database, services, now }, argument)` while holding the
 * connection lock. A failed mutation shows its error's `userMessage` in a toast: that of a
 * UserFacingError, or else `failureMessage`.
 */
export function createQueryFn(operation, failureMessage) {
  return async (argument, { extra: { connection, services } }) => {
    try {
      const data = await connection.runExclusive((database) =>
        operation({ database, services, now: new Date().toISOString() }, argument),
      );
      return { data: data ?? null };
    } catch ({ name, message, userMessage = failureMessage }) {
      return { error: { name, message, userMessage } };
    }
  };
}

/** Like createQueryFn, with `command` inside one transaction. */
export function createTransactionQueryFn(command, failureMessage) {
  return createQueryFn(
    (context, argument) => runInTransaction(context.database, () => command(context, argument)),
    failureMessage,
  );
}
