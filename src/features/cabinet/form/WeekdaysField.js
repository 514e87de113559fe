import { StyleSheet } from 'react-native';

import { FormField } from '../../../components/form';
import { Column, Row, Text, Touchable } from '../../../components/ui';
import { useFormatter } from '../../../contexts/FormatterContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { ISO_WEEKDAYS } from '../../../domain/time';

// Fixed, because a locale's own abbreviations may not differ within two letters.
const WEEKDAY_INITIALS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

function WeekdayToggle({ weekday, daysOfWeek, isSingleChoice, onChange }) {
  const formatter = useFormatter();
  const styles = useStyles(createStyles);
  const isSelected = daysOfWeek.includes(weekday);
  const toggledDays = isSelected
    ? daysOfWeek.filter((day) => day !== weekday)
    : [...daysOfWeek, weekday].sort();

  return (
    <Touchable
      role={isSingleChoice ? 'radio' : 'checkbox'}
      aria-label={formatter.formatIsoWeekday(weekday)}
      aria-checked={isSelected}
      onPress={() => onChange(isSingleChoice ? [weekday] : toggledDays)}
      style={styles.target}
    >
      <Column style={[styles.circle, isSelected && styles.selectedCircle]}>
        <Text variant="captionStrong" color={isSelected ? 'onBrand' : 'textMuted'} isCompact>
          {WEEKDAY_INITIALS[weekday - 1]}
        </Text>
      </Column>
    </Touchable>
  );
}

export function WeekdaysField({ name, isSingleChoice }) {
  const styles = useStyles(createStyles);
  return (
    <FormField name={name}>
      {({ value, onChange }) => (
        <Row role="group" aria-label="Days of the week" style={styles.row}>
          {ISO_WEEKDAYS.map((weekday) => (
            <WeekdayToggle
              key={weekday}
              weekday={weekday}
              daysOfWeek={value}
              isSingleChoice={isSingleChoice}
              onChange={onChange}
            />
          ))}
        </Row>
      )}
    </FormField>
  );
}

const createStyles = ({ colors, radius, size }) =>
  StyleSheet.create({
    row: { gap: 0, justifyContent: 'space-between', marginHorizontal: -2 },
    target: {
      flex: 1,
      maxWidth: size.control,
      minHeight: size.touchTarget,
      justifyContent: 'center',
      padding: 2,
    },
    circle: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    selectedCircle: { borderColor: colors.brand, backgroundColor: colors.brand },
  });
