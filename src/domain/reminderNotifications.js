// A notification is `{ id, kind, title, body, timestamp?, hasActions?, target? }`. A trigger is one
// with a timestamp. `target` is `{ profileId, profileName, scheduledLocalDateTime, medicineIds }`:
// it identifies doses by medicine and wall-clock time, because a future dose has no id.
import { formatMedicineName } from './medicine';
import { formatCount, joinDetails } from './text';

export const TEST_DELAY_SECONDS = 5;

function describeReminder(kind, { profileName, medicineCount, time }) {
  const medicines = formatCount(medicineCount, 'medicine');
  if (kind === 'dose') {
    return { title: `Time for ${profileName}’s medicine`, summary: `${medicines} due at ${time}` };
  }
  return {
    title: `${kind === 'snooze' ? 'Snoozed' : 'Second'} reminder for ${profileName}`,
    summary: `${medicines} due at ${time}, not recorded yet`,
  };
}

function describeDose({ medicine, strength, amount, doseUnit }, formatter) {
  return joinDetails([
    formatMedicineName({ name: medicine.name, strength }),
    formatter.formatDoseAmount(amount, doseUnit),
    medicine.usage,
  ]);
}

/** Returns the trigger for a reminder of planReminders. */
export function createReminderTrigger({ id, kind, instant, doses }, { formatter, hasDetails }) {
  const [{ medicine, scheduledLocalDateTime }] = doses;
  const { profileId, profileName } = medicine;
  const { title, summary } = describeReminder(kind, {
    profileName,
    medicineCount: doses.length,
    time: formatter.formatTimePart(scheduledLocalDateTime),
  });
  const detailedDoses = hasDetails ? doses : [];
  const medicineIds = doses.map((dose) => dose.medicine.id);
  return {
    id,
    kind,
    title,
    body: [summary, ...detailedDoses.map((dose) => describeDose(dose, formatter))].join('\n'),
    timestamp: Date.parse(instant),
    hasActions: true,
    target: { profileId, profileName, scheduledLocalDateTime, medicineIds },
    shownAmounts: detailedDoses.map(({ strength, amount, doseUnit }) => [
      strength,
      amount,
      doseUnit,
    ]),
  };
}

/**
 * Equal for two reminders that ask for the same doses and amounts. It omits the text and the
 * timestamp, which change with the clock format and the time zone.
 */
export function getInstructionKey({ id, target, shownAmounts }) {
  return JSON.stringify([id, target?.medicineIds, shownAmounts]);
}

export function createRenewalTrigger(instant) {
  return {
    id: 'renewal',
    kind: 'renewal',
    title: 'Open Yarrow to keep your reminders',
    body: 'A dose may be due now. No more reminders will arrive until you open the app.',
    timestamp: Date.parse(instant),
  };
}

export function createTestTrigger(now) {
  return {
    id: 'test',
    kind: 'test',
    title: 'Test reminder',
    body: 'Yarrow’s reminders can reach you on this phone.',
    timestamp: Date.parse(now) + TEST_DELAY_SECONDS * 1000,
  };
}

/** Tells the user that an action left the doses of `target` unchanged. It names no medicine. */
export function createActionNotice(target, { title, outcome }, formatter) {
  const { profileId, profileName, scheduledLocalDateTime, medicineIds } = target;
  const medicines = formatCount(medicineIds.length, 'medicine');
  const time = formatter.formatTimePart(scheduledLocalDateTime);
  const verb = medicineIds.length === 1 ? 'was' : 'were';
  return {
    id: `notice/${profileId}/${scheduledLocalDateTime}`,
    kind: 'notice',
    title,
    body: `${medicines} for ${profileName} at ${time} ${verb} not ${outcome}. Tap to check.`,
    target,
  };
}
