import { PERIOD_DAY_COUNTS } from '../domain/adherence';
import { ChipGroup } from './ui';

export const PERIOD_OPTIONS = PERIOD_DAY_COUNTS.map((dayCount) => ({
  value: dayCount,
  label: `${dayCount} days`,
}));

export function PeriodChips({ dayCount, onChange }) {
  return <ChipGroup label="Period" options={PERIOD_OPTIONS} value={dayCount} onChange={onChange} />;
}
