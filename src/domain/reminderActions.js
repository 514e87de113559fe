export const SNOOZE_MINUTES = 10;

/** The buttons of a dose reminder, in display order. */
export const REMINDER_ACTIONS = [
  { id: 'taken', title: 'Taken' },
  { id: 'snooze', title: `Snooze ${SNOOZE_MINUTES} min` },
  { id: 'skip', title: 'Skip' },
];
