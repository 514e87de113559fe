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
 * Returns a queryFn that calls `operation({ services, runExclusive }, argument)` without holding the
 * connection lock, for work that waits on a system sheet. A failure shows its error's `userMessage`
 * in a toast: that of a UserFacingError, or else `failureMessage`.
 */
export function createUnlockedQueryFn(operation, failureMessage) {
  return async (argument, { extra: { connection, services } }) => {
    const runExclusive = (command) =>
      connection.runExclusive((database) =>
        command({ database, services, now: new Date().toISOString() }),
      );
    try {
      return { data: (await operation({ services, runExclusive }, argument)) ?? null };
    } catch ({ name, message, userMessage = failureMessage }) {
      return { error: { name, message, userMessage } };
    }
  };
}

/** Calls `command({ database, services, now }, argument)` while holding the connection lock. */
export function createQueryFn(command, failureMessage) {
  return createUnlockedQueryFn(
    ({ runExclusive }, argument) => runExclusive((context) => command(context, argument)),
    failureMessage,
  );
}

/** Like createQueryFn, with `command` inside one transaction. */
export function createTransactionQueryFn(command, failureMessage) {
  return createQueryFn(
    (context, argument) => runInTransaction(context.database, () => command(context, argument)),
    failureMessage,
  );
}
