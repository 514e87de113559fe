import { StyleSheet } from 'react-native';

import { Column, Icon, IconButton, Row, Text } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { getMonthPeriod } from '../../../domain/calendar';
import { addDays } from '../../../domain/time';

/** The arrows select the latest day of the adjacent month. The title opens the date picker. */
export function MonthHeader({ selectedDate, onSelectDate }) {
  const { DateTimeInput } = useServices();
  const styles = useStyles(createStyles);
  const today = useToday();
  const monthText = useFormatter().formatMonth(selectedDate);
  const { startDate, endDate } = getMonthPeriod(selectedDate);
  const nextEndDate = getMonthPeriod(addDays(endDate, 1)).endDate;

  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label="Previous month"
        color="brand"
        onPress={() => onSelectDate(addDays(startDate, -1))}
      />
      <Column isFlexible>
        <DateTimeInput
          mode="date"
          label="Go to date"
          value={selectedDate}
          valueText={monthText}
          maximumDate={today}
          onChange={onSelectDate}
        >
          <Row style={styles.title}>
            <Text variant="heading" isCompact>
              {monthText}
            </Text>
            <Icon name="chevron-down" size={12} />
          </Row>
        </DateTimeInput>
      </Column>
      <IconButton
        icon="chevron-right"
        label="Next month"
        color="brand"
        isDisabled={endDate >= today}
        onPress={() => onSelectDate(nextEndDate < today ? nextEndDate : today)}
      />
    </Row>
  );
}

const createStyles = ({ size }) =>
  StyleSheet.create({
    title: { minHeight: size.touchTarget, justifyContent: 'center' },
  });
