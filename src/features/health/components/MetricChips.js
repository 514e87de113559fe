import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, Row } from '../../../components/ui';
import { useStyles } from '../../../contexts/ThemeContext';
import { METRIC_NAMES, VITAL_METRICS } from '../../../domain/vitals';

// Leaves part of the previous chip visible, which shows that the row scrolls.
const SCROLL_MARGIN = 64;

/** One scrolling row of chips, which keeps the selected one in view. */
export function MetricChips({ value, onChange }) {
  const styles = useStyles(createStyles);
  const scrollViewRef = useRef(null);
  const [offsetsByMetric, setOffsetsByMetric] = useState({});
  const selectedOffset = offsetsByMetric[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  function storeOffset(metric, { x }) {
    setOffsetsByMetric((offsets) => ({ ...offsets, [metric]: x }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <Row role="radiogroup" aria-label="Measurement" style={styles.row}>
        {METRIC_NAMES.map((metric) => (
          <Chip
            key={metric}
            label={VITAL_METRICS[metric].label}
            isSelected={metric === value}
            onPress={() => onChange(metric)}
            onLayout={(event) => storeOffset(metric, event.nativeEvent.layout)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    scrollView: { marginHorizontal: -spacing.lg },
    row: { paddingHorizontal: spacing.lg },
  });
