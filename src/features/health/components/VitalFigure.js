import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '../../../components/ui';
import { useFormatter } from '../../../contexts/FormatterContext';
import { NO_VALUE_TEXT } from '../../../domain/statistics';
import { formatVitalReading, formatVitalValues } from '../../../domain/vitals';

/** A labelled reading or average. `values` is null when there is none. `suffix` extends `label`. */
export function VitalFigure({
  label,
  labelColor = 'textMuted',
  suffix,
  variant = 'title',
  values,
  unit,
  hasUnitLabel,
  style,
}) {
  const formatter = useFormatter();
  const fullLabel = suffix ? `${label} ${suffix}` : label;
  const valueText = values ? formatVitalReading(values, unit, formatter) : 'no readings';
  const caption = hasUnitLabel ? unit.label : suffix;

  return (
    <Column
      accessible
      role="group"
      aria-label={`${fullLabel}: ${valueText}`}
      style={[styles.figure, style]}
    >
      <Text variant="overline" color={labelColor}>
        {label}
      </Text>
      <Row gap={null} isWrapping style={styles.valueRow}>
        <Text variant={variant}>
          {values ? formatVitalValues(values, unit, formatter) : NO_VALUE_TEXT}
        </Text>
        {values && caption && (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '100%' },
  valueRow: { alignItems: 'baseline', columnGap: 4 },
});
