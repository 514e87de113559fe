import { isExpired } from '../../domain/medicine';
import { formatCount, formatList } from '../../domain/text';

export function isNewlyTaken({ previous, current }) {
  return current?.status === 'taken' && previous?.status !== 'taken';
}

function describeOutcome({ previous, current }, formatter, today) {
  if (!current) {
    return 'dose deleted';
  }
  if (current.status === previous?.status) {
    return 'dose updated';
  }
  if (current.status === 'taken') {
    return `taken ${formatter.formatTimePhrase(current.takenLocalDateTime, today)}`;
  }
  return current.status === 'skipped' ? 'skipped' : `marked as ${current.status}`;
}

/** Returns the toast text for the changes of one command, which all have the same outcome. */
export function describeDoseChanges(changes, medicines, formatter, today) {
  const findMedicine = ({ previous, current }) =>
    medicines.find(({ id }) => id === (current ?? previous).medicineId);
  const subject =
    changes.length === 1 ? findMedicine(changes[0]).name : formatCount(changes.length, 'dose');
  const message = `${subject} ${describeOutcome(changes[0], formatter, today)}`;

  const expiredNames = changes
    .filter(isNewlyTaken)
    .map(findMedicine)
    .filter((medicine) => isExpired(medicine, today))
    .map((medicine) => medicine.name);
  if (expiredNames.length === 0) {
    return message;
  }
  return `${message}. ${formatList(expiredNames)} ${expiredNames.length === 1 ? 'has' : 'have'} expired.`;
}
