import { Badge, ListRow } from '../../components/ui';
import { useToday } from '../../contexts/ClockContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { getDoseDate, getDoseLocalDateTime, isExtraDose } from '../../domain/doseEvent';
import { capitalizeText } from '../../domain/text';
import { DOSE_STATUS_DISPLAY } from './doseStatuses';

/** A read-only dose of a medicine that is named elsewhere on the screen. */
export function DoseRecordRow({ doseEvent, showsStrength }) {
  const formatter = useFormatter();
  const today = useToday();
  const { status, amount, doseUnit, strength, takenLocalDateTime } = doseEvent;

  const day = capitalizeText(formatter.formatRelativeDate(getDoseDate(doseEvent), today));
  const details = [
    formatter.formatDoseAmount(amount, doseUnit),
    showsStrength && strength && `(${strength})`,
    takenLocalDateTime &&
      !isExtraDose(doseEvent) &&
      `at ${formatter.formatTimePart(takenLocalDateTime)}`,
  ];

  return (
    <ListRow
      accessible
      title={`${day}, ${formatter.formatTimePart(getDoseLocalDateTime(doseEvent))}`}
      subtitle={details.filter(Boolean).join(' ')}
      accessory={<Badge {...DOSE_STATUS_DISPLAY[status]} />}
    />
  );
}
