import { Card, Column, Icon, ProgressRing, Row, Text } from '../../../components/ui';
import { useNow } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import { countDoseStatuses, getTakenFraction } from '../../../domain/adherence';
import { describeDay } from '../describeDay';

export function DaySummaryCard({ scheduledDoses, dueCount, medicines, isToday }) {
  const formatter = useFormatter();
  const now = useNow();
  const counts = countDoseStatuses(scheduledDoses);
  const { takenCount, scheduledCount } = counts;
  const { title, detail } = describeDay(
    { scheduledDoses, counts, dueCount, medicines, isToday },
    formatter,
    now,
  );

  return (
    <Card accessible variant="summary">
      <Row gap="md">
        <Column isFlexible gap="xs">
          <Text variant="title" color="onSummary">
            {title}
          </Text>
          <Text variant="caption" color="onSummary">
            {detail}
          </Text>
        </Column>
        <ProgressRing progress={getTakenFraction(counts)} size={68} strokeWidth={7}>
          {scheduledCount === 0 ? (
            <Icon name="mug-hot" size={20} color="onSummary" />
          ) : (
            <Text
              variant={scheduledCount < 10 ? 'heading' : 'captionStrong'}
              color="onSummary"
              isCompact
            >
              {takenCount}/{scheduledCount}
            </Text>
          )}
        </ProgressRing>
      </Row>
    </Card>
  );
}
