import { sortBy } from '../collections';
import { formatMedicineName, hasReminders, isMedicineActive } from '../medicine';
import { describeRegimen } from '../regimen';
import { capitalizeText, formatList } from '../text';

// The fields that describePrescription does not cover.
const DETAIL_LABELS = Object.entries({
  form: 'form',
  usage: 'instructions',
  notes: 'notes',
  color: 'colour',
  minIntervalMinutes: 'gap between doses',
  maxDosesPer24Hours: 'daily limit',
  stockCountedAt: 'stock count',
  expiryDate: 'expiry date',
});

/** Returns one phrase per schedule, or the state of a medicine that has no doses. */
export function describePrescription(medicine, formatter, today) {
  if (!isMedicineActive(medicine)) {
    return [medicine.archived ? 'archived' : 'paused'];
  }
  const schedules = sortBy(
    medicine.schedules,
    ({ startDate, times, daysOfWeek }) => `${startDate} ${times} ${daysOfWeek}`,
  );
  return describeRegimen({ ...medicine, schedules }, formatter, today);
}

function comparePhrases(previousPhrases, currentPhrases) {
  const removedPhrases = previousPhrases.filter((phrase) => !currentPhrases.includes(phrase));
  const addedPhrases = currentPhrases.filter((phrase) => !previousPhrases.includes(phrase));
  const keptPhrases = currentPhrases.filter((phrase) => previousPhrases.includes(phrase));
  return [
    ...removedPhrases.map((phrase) => ({ text: `Was ${phrase}` })),
    ...addedPhrases.map((phrase) => ({ text: `Now ${phrase}`, isEmphasized: true })),
    ...keptPhrases.map((phrase) => ({ text: `Still ${phrase}` })),
  ];
}

function describeChangedDetails(previous, current) {
  const labels = DETAIL_LABELS.filter(([field]) => previous[field] !== current[field]).map(
    ([, label]) => label,
  );
  return [
    hasReminders(previous) !== hasReminders(current) &&
      `Reminders turned ${hasReminders(current) ? 'on' : 'off'}`,
    labels.length > 0 && `${capitalizeText(formatList(labels))} changed`,
  ].filter(Boolean);
}

/**
 * Returns `{ text, isEmphasized }` for each line that says how an import changes a medicine.
 * `previous` is null for a new medicine.
 */
export function describeMedicineChange({ previous, current }, formatter, today) {
  const currentPhrases = describePrescription(current, formatter, today);
  if (!previous) {
    return currentPhrases.map((phrase) => ({ text: capitalizeText(phrase) }));
  }
  const previousName = formatMedicineName(previous);
  const isRenamed = previousName !== formatMedicineName(current);
  return [
    ...(isRenamed ? [{ text: `Was ${previousName}`, isEmphasized: true }] : []),
    ...comparePhrases(describePrescription(previous, formatter, today), currentPhrases),
    ...describeChangedDetails(previous, current).map((text) => ({ text })),
  ];
}
