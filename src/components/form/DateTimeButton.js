import { StyleSheet } from 'react-native';

import { useToday } from '../../contexts/ClockContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { useServices } from '../../contexts/ServicesContext';
import { useStyles } from '../../contexts/ThemeContext';
import { capitalizeText } from '../../domain/text';
import { countDaysBetween } from '../../domain/time';
import { createInputStyles, Icon, Row, Text } from '../ui';

function formatValue(mode, value, formatter, today) {
  if (mode === 'time') {
    return formatter.formatTime(value);
  }
  const isAdjacentToToday = Math.abs(countDaysBetween(today, value)) <= 1;
  return isAdjacentToToday
    ? capitalizeText(formatter.formatRelativeDate(value, today))
    : formatter.formatDate(value, today);
}

/**
 * Shows a date or a time and opens the system picker. `mode` is 'date' or 'time'. A null date shows
 * `placeholder`. Also takes label, onChange, minimumDate and maximumDate.
 */
export function DateTimeButton({ mode, value, placeholder, icon, hasError, boxStyle, ...props }) {
  const { DateTimeInput } = useServices();
  const formatter = useFormatter();
  const today = useToday();
  const inputStyles = useStyles(createInputStyles);
  const text = value ? formatValue(mode, value, formatter, today) : placeholder;

  return (
    <DateTimeInput mode={mode} value={value} valueText={text} {...props}>
      <Row style={[inputStyles.box, hasError && inputStyles.invalid, boxStyle]}>
        {icon && <Icon name={icon} />}
        <Text color={value ? 'text' : 'textMuted'} style={styles.text}>
          {text}
        </Text>
      </Row>
    </DateTimeInput>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
