import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { createConnection } from '../db/connection';
import { remindersSlice } from '../features/reminders/reminders.slice';
import {
  createReminderSyncQueue,
  REMINDER_SYNC_LISTENER,
} from '../features/reminders/reminderSync';
import { baseApi } from './baseApi';

/** Call once per runtime: the store owns the database connection. */
export function createStore(services) {
  const extra = {
    services,
    connection: createConnection(services.openDatabase),
    reminderSyncQueue: createReminderSyncQueue(),
  };
  const listenerMiddleware = createListenerMiddleware({ extra });
  listenerMiddleware.startListening(REMINDER_SYNC_LISTENER);

  return configureStore({
    reducer: {
      [baseApi.reducerPath]: baseApi.reducer,
      [remindersSlice.reducerPath]: remindersSlice.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks traverse every cached row on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(baseApi.middleware),
    // The default, 'raf', delays each query result by a frame.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });
}
