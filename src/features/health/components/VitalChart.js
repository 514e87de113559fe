import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartLegend } from '../../../components/charts/ChartLegend';
import { LineChart } from '../../../components/charts/LineChart';
import { useFormatter } from '../../../contexts/FormatterContext';
import { useTheme } from '../../../contexts/ThemeContext';
import { buildLineChart, findNearestReadingIndex } from '../../../domain/lineChart';
import { formatCount } from '../../../domain/text';
import { formatVitalReading, VITAL_METRICS } from '../../../domain/vitals';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { useTouchPoint } from '../../../hooks/useTouchPoint';

const CHART_HEIGHT = 180;
const SERIES_TONES = ['brand', 'blue'];

function describeChart({ metric, period, readings }, unit, formatter) {
  const [startDate, endDate] = [period.startDate, period.endDate].map(formatter.formatLongDate);
  const [firstValue, lastValue] = [readings[0], readings.at(-1)].map((reading) =>
    formatVitalReading(reading, unit, formatter),
  );
  const values = readings.length === 1 ? firstValue : `from ${firstValue} to ${lastValue}`;
  const title = `${VITAL_METRICS[metric].label} chart, ${startDate} to ${endDate}`;
  return `${title}: ${formatCount(readings.length, 'reading')}, ${values}`;
}

/** A touch or a drag calls `onSelect` with the index of the nearest reading; a scroll, with null. */
export function VitalChart({ trend, unit, selectedIndex, onSelect }) {
  const { tones } = useTheme();
  const formatter = useFormatter();
  const [width, handleLayout] = useLayoutWidth();
  const chart = useMemo(
    () => buildLineChart({ ...trend, unit, width, height: CHART_HEIGHT }),
    [trend, unit, width],
  );
  const lineColors = SERIES_TONES.map((tone) => tones[tone].color);

  const responderProps = useTouchPoint((point) => {
    const index = point && findNearestReadingIndex(chart, point);
    if (index !== selectedIndex) {
      onSelect(index);
    }
  });

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={describeChart(trend, unit, formatter)}
        onLayout={handleLayout}
        style={styles.chart}
        {...responderProps}
      >
        {width > 0 && (
          <LineChart
            chart={chart}
            width={width}
            height={CHART_HEIGHT}
            lineColors={lineColors}
            selectedIndex={selectedIndex}
          />
        )}
      </View>
      <ChartLegend
        items={chart.lines.map(({ label }, index) => ({ label, color: lineColors[index] }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, pointerEvents: 'box-only', userSelect: 'none' },
});
