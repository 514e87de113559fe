import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { buildBarChart } from '../../domain/barChart';
import { sortBy } from '../../domain/collections';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useTouchPoint } from '../../hooks/useTouchPoint';
import { ChartGrid } from './ChartGrid';
import { ChartLegend } from './ChartLegend';

const CHART_HEIGHT = 132;

function findNearestDate(columns, point) {
  return sortBy(columns, ({ x }) => Math.abs(x - point.x))[0].date;
}

export function BarChartLegend() {
  const { colors } = useTheme();
  const items = [
    { label: 'Taken', color: colors.brand },
    { label: 'Scheduled', color: colors.progressTrack },
  ];
  return <ChartLegend items={items} />;
}

/** Taken against scheduled doses by day. A touch selects the nearest date, and a scroll null. */
export function BarChart({ dailyCounts, period, label, selectedDate, onSelectDate }) {
  const { colors } = useTheme();
  const [width, handleLayout] = useLayoutWidth();
  const { plotArea, valueTicks, dateTicks, columns, scheduledPath, takenPath } = useMemo(
    () => buildBarChart({ dailyCounts, period, width, height: CHART_HEIGHT }),
    [dailyCounts, period, width],
  );
  const guideX = columns.find(({ date }) => date === selectedDate)?.x;
  const touchProps = useTouchPoint((point) =>
    onSelectDate(point && findNearestDate(columns, point)),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={handleLayout}
      style={styles.chart}
      {...touchProps}
    >
      {width > 0 && (
        <Svg width={width} height={CHART_HEIGHT}>
          <ChartGrid plotArea={plotArea} valueTicks={valueTicks} dateTicks={dateTicks} />
          <Path d={scheduledPath} fill={colors.progressTrack} />
          <Path d={takenPath} fill={colors.brand} />
          {guideX !== undefined && (
            <Line x1={guideX} x2={guideX} y1={0} y2={plotArea.bottom} stroke={colors.text} />
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, pointerEvents: 'box-only', userSelect: 'none' },
});
