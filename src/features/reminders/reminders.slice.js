import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  // What the latest sync found. Each null is a value that is not known yet.
  status: {
    /** 'allowed', 'denied' or 'notRequested'. */
    permission: null,
    /** `{ areExactAlarmsAllowed, isBatteryOptimized }`. Always null on iOS. */
    androidSettings: null,
    /** The first and the last scheduled dose reminder. Null when there is none. */
    nextTrigger: null,
    lastTrigger: null,
    hasSyncFailed: false,
  },
  /** The notification that the user pressed, until the navigator has opened its screen. */
  pressedNotification: null,
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    updateReminderStatus(state, { payload }) {
      Object.assign(state.status, payload);
    },
    setPressedNotification(state, { payload }) {
      state.pressedNotification = payload;
    },
  },
  selectors: {
    selectReminderStatus: (state) => state.status,
    selectPressedNotification: (state) => state.pressedNotification,

    /** Why reminders may not arrive: 'denied', 'notRequested', 'syncFailed', 'inexact' or null. */
    selectReminderProblem({ status: { permission, hasSyncFailed, androidSettings } }) {
      if (permission && permission !== 'allowed') {
        return permission;
      }
      if (hasSyncFailed) {
        return 'syncFailed';
      }
      return androidSettings?.areExactAlarmsAllowed === false ? 'inexact' : null;
    },
  },
});

export const { setPressedNotification, updateReminderStatus } = remindersSlice.actions;
export const { selectPressedNotification, selectReminderProblem, selectReminderStatus } =
  remindersSlice.selectors;
