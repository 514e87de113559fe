import { sortBy } from '../collections';
import { formatMedicineName } from '../medicine';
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

function describePrescription(medicine, formatter, today) {
  if (medicine.archived) {
    return 'archived';
  }
  const schedules = sortBy(medicine.schedules, ({ startDate, times, daysOfWeek }) =>
    [startDate, times, daysOfWeek].join(),
  );
  const regimen = describeRegimen({ ...medicine, schedules }, formatter, today).join('; ');
  return medicine.paused ? `paused (${regimen})` : regimen;
}

function hasReminders(medicine) {
  return medicine.schedules.some((schedule) => schedule.remindersOn);
}

/** Returns the lines of text that say how an import changes a medicine. `previous` is null if new. */
export function describeMedicineChange({ previous, current }, formatter, today) {
  const prescription = describePrescription(current, formatter, today);
  if (!previous) {
    return [capitalizeText(prescription)];
  }

  const lines = [];
  if (formatMedicineName(previous) !== formatMedicineName(current)) {
    lines.push(`Was ${formatMedicineName(previous)}`);
  }
  const previousPrescription = describePrescription(previous, formatter, today);
  if (previousPrescription !== prescription) {
    lines.push(`Was ${previousPrescription}`, `Now ${prescription}`);
  }
  if (hasReminders(previous) !== hasReminders(current)) {
    lines.push(`Reminders turned ${hasReminders(current) ? 'on' : 'off'}`);
  }
  const changedDetails = DETAIL_LABELS.filter(([field]) => previous[field] !== current[field]);
  if (changedDetails.length > 0) {
    lines.push(`${capitalizeText(formatList(changedDetails.map(([, label]) => label)))} changed`);
  }
  return lines.length > 0 ? lines : [`Still ${prescription}`];
}
