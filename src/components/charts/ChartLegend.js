import { StyleSheet, View } from 'react-native';

import { Row, Text } from '../ui';

/** Each of `items` is `{ label, color }`, where `color` is a colour value from the theme. */
export function ChartLegend({ items }) {
  return (
    <Row gap={null} isWrapping style={styles.legend}>
      {items.map(({ label, color }) => (
        <Row key={label} gap={null} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexShrink: 1, columnGap: 16 },
  item: { gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 5 },
});
