import { formatCount } from '../../domain/text';

function describeDayCount(dayCount) {
  return ['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`;
}

/** Returns a Badge's `label` and `tone`, and the `phrase` that follows the medicine's name. */
export function describeSupplyAlert({ type, dayCount }) {
  switch (type) {
    case 'outOfStock':
      return { tone: 'danger', label: 'None left', phrase: 'has run out' };
    case 'lowStock':
      return {
        tone: 'warning',
        label: dayCount === 0 ? 'Runs out today' : `${formatCount(dayCount, 'day')} left`,
        phrase: `runs out ${describeDayCount(dayCount)}`,
      };
    case 'expired':
      return { tone: 'danger', label: 'Expired', phrase: 'has expired' };
    case 'expiring':
      return {
        tone: 'warning',
        label: `Expires ${describeDayCount(dayCount)}`,
        phrase: `expires ${describeDayCount(dayCount)}`,
      };
    default:
      throw new Error(`Unknown supply alert: type=${type}`);
  }
}
