import { StyleSheet } from 'react-native';

import { Card, Column, Icon, Row, Text } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { preventNumberBreaks } from '../../../domain/text';
import { toLocalDateTime } from '../../../domain/time';
import { useCoverageText } from '../useCoverageText';

/** Shows the trigger's real text, so that the user sees what the lock screen will reveal. */
function TriggerPreview({ trigger }) {
  const styles = useStyles(createStyles);
  const { formatRelativeDateTime } = useFormatter();
  const today = useToday();
  return (
    <Column gap="xs" style={styles.preview}>
      <Text variant="overline" color="textMuted">
        Next: {formatRelativeDateTime(toLocalDateTime(trigger.timestamp), today)}
      </Text>
      <Column>
        <Text variant="bodyStrong">{trigger.title}</Text>
        <Text variant="caption" color="textMuted">
          {preventNumberBreaks(trigger.body)}
        </Text>
      </Column>
    </Column>
  );
}

export function ReminderSummary({ nextTrigger }) {
  const coverageText = useCoverageText();
  return (
    <Card variant="summary">
      <Row gap="lg">
        <Icon name="bell" size={28} color="onSummary" />
        <Column isFlexible>
          <Text role="heading" variant="title" color="onSummary">
            {nextTrigger ? 'Reminders are on' : 'No reminders set'}
          </Text>
          <Text variant="caption" color="onSummary">
            {coverageText ?? 'Turn on Reminders when you add or edit a medicine with fixed times.'}
          </Text>
        </Column>
      </Row>
      {nextTrigger && <TriggerPreview trigger={nextTrigger} />}
    </Card>
  );
}

const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    preview: {
      marginHorizontal: -spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radius.button,
      backgroundColor: colors.surface,
    },
  });
