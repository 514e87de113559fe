import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressRing, Text, Touchable } from '../../../components/ui';
import { useFormatter } from '../../../contexts/FormatterContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { countDoseStatuses, getTakenFraction } from '../../../domain/adherence';
import { groupBy } from '../../../domain/collections';
import { getDoseDate } from '../../../domain/doseEvent';
import { describeDayCounts } from '../../../domain/statistics';

const DayRing = memo(function DayRing({ dayOfMonth, progress, trackColor }) {
  return (
    <ProgressRing progress={progress} size={34} strokeWidth={3} trackColor={trackColor}>
      <Text variant="captionStrong" isCompact>
        {dayOfMonth}
      </Text>
    </ProgressRing>
  );
});

function DayButton({ date, doseEvents, isSelected, onPress }) {
  const formatter = useFormatter();
  const styles = useStyles(createStyles);
  const weekday = formatter.formatShortWeekday(date);
  const dayOfMonth = Number(date.slice(-2));
  const counts = countDoseStatuses(doseEvents);
  // The track also stands for pending doses, which are never red.
  const hasEndedWithMissedDose = counts.missedCount > 0 && counts.pendingCount === 0;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${weekday} ${dayOfMonth}, ${describeDayCounts(counts)}`}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text
        variant="smallStrong"
        color={isSelected ? 'text' : 'textMuted'}
        numberOfLines={1}
        isCompact
      >
        {weekday}
      </Text>
      <DayRing
        dayOfMonth={dayOfMonth}
        progress={getTakenFraction(counts)}
        trackColor={hasEndedWithMissedDose ? 'missedTrack' : 'separator'}
      />
    </Touchable>
  );
}

export function WeekStrip({ dates, selectedDate, doseEvents, onSelect }) {
  const styles = useStyles(createStyles);
  const dosesByDate = groupBy(doseEvents, getDoseDate);
  return (
    <View role="radiogroup" aria-label="Day" style={styles.strip}>
      {dates.map((date) => (
        <DayButton
          key={date}
          date={date}
          doseEvents={dosesByDate.get(date) ?? []}
          isSelected={date === selectedDate}
          onPress={() => onSelect(date)}
        />
      ))}
    </View>
  );
}

const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    strip: { flexDirection: 'row' },
    day: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: 6,
      borderRadius: radius.button,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    selectedDay: { borderColor: colors.separator, backgroundColor: colors.surface },
  });
