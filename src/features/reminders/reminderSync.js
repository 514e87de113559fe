// The sync is a thunk rather than an endpoint: RTK Query delays every invalidation while a request
// is pending, so screens would wait for the triggers to be written.
import { isFulfilled, isRejectedWithValue } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { baseApi } from '../../store/baseApi';
import { selectReminderStatus, updateReminderStatus } from './reminders.slice';
import { applyReminderChanges, loadReminderChanges } from './reminderSync.commands';

const REMINDER_TAGS = ['Profile', 'Medicine', 'DoseEvent', 'Settings'];

/** One per store. `waitingSync` is the sync that has been requested and has not started. */
export function createReminderSyncQueue() {
  return { mutex: new Mutex(), waitingSync: null };
}

async function runSync(dispatch, extra, options) {
  const { notifications } = extra.services;
  const changes = await loadReminderChanges(extra, options);
  const reminderTriggers = changes.triggers.filter((trigger) => trigger.hasActions);

  async function publishStatus() {
    const systemStatus = await notifications.getSystemStatus({
      wasPermissionRequested: changes.settings.notificationPermissionRequested,
    });
    dispatch(
      updateReminderStatus({
        ...systemStatus,
        nextTrigger: reminderTriggers.at(0) ?? null,
        lastTrigger: reminderTriggers.at(-1) ?? null,
      }),
    );
  }

  // In parallel, so that the permission banner does not wait for the writes.
  const [writeResult, statusResult] = await Promise.allSettled([
    applyReminderChanges(notifications, changes, options),
    publishStatus(),
  ]);
  return writeResult.value === true && statusResult.status === 'fulfilled';
}

/**
 * Makes the system's triggers match the database. Resolves with false on failure; never rejects.
 * One sync runs at a time, and the requests made meanwhile share the next one.
 *
 * Each option is true or absent: `isFullRewrite` also writes the unchanged triggers, and
 * `includesTest` adds a test reminder.
 */
export function syncReminders(options) {
  return (dispatch, getState, extra) => {
    const queue = extra.reminderSyncQueue;
    if (!queue.waitingSync) {
      const mergedOptions = {};
      const promise = queue.mutex.runExclusive(async () => {
        queue.waitingSync = null;
        // A trigger whose rewrite failed can still be listed, and would then look unchanged.
        mergedOptions.isFullRewrite ||= selectReminderStatus(getState()).hasSyncFailed;
        const isSuccessful = await runSync(dispatch, extra, mergedOptions).catch(() => false);
        dispatch(updateReminderStatus({ hasSyncFailed: !isSuccessful }));
        return isSuccessful;
      });
      queue.waitingSync = { mergedOptions, promise };
    }
    Object.assign(queue.waitingSync.mergedOptions, options);
    return queue.waitingSync.promise;
  };
}

function listInvalidatedTags({ payload, meta: { arg } }) {
  let tags;
  // The callback form of enhanceEndpoints is RTK Query's public access to a definition.
  baseApi.enhanceEndpoints({
    endpoints: {
      [arg.endpointName]: (definition) => {
        tags = definition.invalidatesTags;
      },
    },
  });
  return (typeof tags === 'function' ? tags(payload, undefined, arg.originalArgs) : tags) ?? [];
}

/** Syncs after each mutation that invalidates one of REMINDER_TAGS. One can fail after its commit. */
export const REMINDER_SYNC_LISTENER = {
  predicate: (action) =>
    (isFulfilled(action) || isRejectedWithValue(action)) &&
    action.meta.arg?.type === 'mutation' &&
    listInvalidatedTags(action).some((tag) => REMINDER_TAGS.includes(tag?.type ?? tag)),
  effect: (_action, { dispatch }) => dispatch(syncReminders()),
};
