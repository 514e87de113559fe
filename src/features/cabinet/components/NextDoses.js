import { Card, Row, Text } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import { capitalizeText } from '../../../domain/text';
import { countDaysBetween, getDatePart } from '../../../domain/time';

export const NEXT_DOSE_COUNT = 4;

function formatDay(date, formatter, today) {
  const day = formatter.formatRelativeDate(date, today);
  return countDaysBetween(today, date) > 1
    ? `${formatter.formatShortWeekday(date)} ${day}`
    : capitalizeText(day);
}

/** `doses` are planned doses or pending dose events, which have their own doseUnit. */
export function NextDoses({ doses, doseUnit }) {
  const formatter = useFormatter();
  const today = useToday();
  if (doses.length === 0) {
    return null;
  }

  return (
    <Card title="Next doses">
      {doses.map((dose) => (
        <Row key={dose.scheduledLocalDateTime} accessible gap={null} isSpread isWrapping>
          <Text>
            {formatDay(getDatePart(dose.scheduledLocalDateTime), formatter, today)},{' '}
            {formatter.formatTimePart(dose.scheduledLocalDateTime)}
          </Text>
          <Text color="textMuted">
            {formatter.formatDoseAmount(dose.amount, dose.doseUnit ?? doseUnit)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
