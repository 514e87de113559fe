import { StyleSheet, View } from 'react-native';

import { Card, Column, Icon, Row, Text } from '../../../components/ui';
import { useFormatter } from '../../../contexts/FormatterContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { calculateAdherence } from '../../../domain/adherence';
import { listMonthWeeks, listWeekdays } from '../../../domain/calendar';
import { sumBy } from '../../../domain/collections';
import {
  describeTakenDoses,
  formatAdherence,
  getDayCounts,
  sumCounts,
} from '../../../domain/statistics';
import { joinDetails } from '../../../domain/text';
import { CalendarDay, DAY_MARKERS } from './CalendarDay';
import { MonthHeader } from './MonthHeader';

const LEGEND_ITEMS = [{ label: 'All taken', icon: 'circle', tone: 'brand' }, ...DAY_MARKERS];

function describeMonth(dailyCounts) {
  const counts = sumCounts(dailyCounts);
  const adherence = calculateAdherence(counts);
  const extraCount = sumBy(dailyCounts, (dayCounts) => dayCounts.extraCount);
  return joinDetails([
    adherence !== null && formatAdherence(adherence),
    describeTakenDoses(counts),
    extraCount > 0 && `${extraCount} extra`,
  ]);
}

export function MonthCalendar({ selectedDate, dailyCounts, onSelectDate }) {
  const styles = useStyles(createStyles);
  const formatter = useFormatter();
  const { firstIsoWeekday } = useServices().device.getLocale();

  return (
    <Card style={styles.card}>
      <Column>
        <MonthHeader selectedDate={selectedDate} onSelectDate={onSelectDate} />
        <Text variant="caption" color="textMuted" align="center">
          {describeMonth(dailyCounts)}
        </Text>
      </Column>
      <View aria-hidden style={styles.week}>
        {listWeekdays(firstIsoWeekday).map((weekday) => (
          <Column key={weekday} isFlexible>
            <Text variant="smallStrong" color="textMuted" align="center" isCompact>
              {formatter.formatShortIsoWeekday(weekday)}
            </Text>
          </Column>
        ))}
      </View>
      <Column role="radiogroup" aria-label="Day" gap="xs">
        {listMonthWeeks(selectedDate, firstIsoWeekday).map((dates, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {dates.map((date, columnIndex) => (
              <Column key={date ?? columnIndex} isFlexible>
                {date && (
                  <CalendarDay
                    date={date}
                    counts={getDayCounts(dailyCounts, date)}
                    isSelected={date === selectedDate}
                    onPress={() => onSelectDate(date)}
                  />
                )}
              </Column>
            ))}
          </View>
        ))}
      </Column>
      <Row aria-hidden gap="md" isWrapping style={styles.legend}>
        {LEGEND_ITEMS.map(({ label, icon, tone }) => (
          <Row key={label} gap="xs">
            <Icon name={icon} tone={tone} size={11} />
            <Text variant="small" color="textMuted">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.md },
    week: { flexDirection: 'row' },
    legend: { justifyContent: 'center' },
  });
