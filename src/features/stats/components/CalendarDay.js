import { StyleSheet, View } from 'react-native';

import { Icon, ProgressRing, Text, Touchable } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { getTakenFraction } from '../../../domain/adherence';
import { getDayOfMonth } from '../../../domain/calendar';
import { describeDayCounts } from '../../../domain/statistics';

const CIRCLE_SIZE = 34;

/** A day shows each marker whose `countName` is above zero. */
export const DAY_MARKERS = [
  { countName: 'missedCount', label: 'Missed', icon: 'exclamation-circle', tone: 'danger' },
  { countName: 'skippedCount', label: 'Skipped', icon: 'minus', tone: 'neutral' },
  { countName: 'extraCount', label: 'Extra', icon: 'plus', tone: 'blue' },
];

/** A filled circle when every scheduled dose is taken, or else a ring of the share taken. */
function DayCircle({ date, counts }) {
  const styles = useStyles(createStyles);
  const takenFraction = getTakenFraction(counts);
  const renderNumber = (color) => (
    <Text variant="captionStrong" color={color} isCompact>
      {getDayOfMonth(date)}
    </Text>
  );

  if (counts.scheduledCount === 0) {
    return <View style={styles.circle}>{renderNumber('textMuted')}</View>;
  }
  if (takenFraction === 1) {
    return <View style={[styles.circle, styles.completeCircle]}>{renderNumber('onBrand')}</View>;
  }
  return (
    <ProgressRing
      progress={takenFraction}
      size={CIRCLE_SIZE}
      strokeWidth={3}
      trackColor="separator"
    >
      {renderNumber('text')}
    </ProgressRing>
  );
}

export function CalendarDay({ date, counts, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const formatter = useFormatter();
  const isFuture = date > useToday();
  const dateText = formatter.formatWeekdayDate(date);

  return (
    <Touchable
      role="radio"
      aria-label={isFuture ? dateText : `${dateText}: ${describeDayCounts(counts)}`}
      aria-checked={isSelected}
      isDisabled={isFuture}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <DayCircle date={date} counts={counts} />
      <View style={styles.markers}>
        {DAY_MARKERS.filter(({ countName }) => counts[countName] > 0).map(({ icon, tone }) => (
          <Icon key={icon} name={icon} tone={tone} size={11} />
        ))}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    day: { alignItems: 'center', paddingTop: spacing.xs, borderRadius: radius.input },
    selectedDay: {
      boxShadow: `0 0 0 2px ${colors.brand}`,
    },
    circle: {
      width: CIRCLE_SIZE,
      height: CIRCLE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
    },
    completeCircle: { backgroundColor: colors.brand },
    markers: { height: 14, flexDirection: 'row', alignItems: 'center', gap: 3 },
  });
