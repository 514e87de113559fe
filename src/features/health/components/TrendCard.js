import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PeriodChips } from '../../../components/PeriodChips';
import { Card, Column, IconSquare, Row, Text } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { getDisplayUnit, summarizeReadings } from '../../../domain/vitals';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { useSettings } from '../../../store/settings.api';
import { formatReadingTime } from '../healthText';
import { VitalChart } from './VitalChart';
import { VitalFigure } from './VitalFigure';

function EmptyPeriod() {
  const styles = useStyles(createStyles);
  return (
    <Column gap="sm" style={styles.emptyPeriod}>
      <IconSquare icon="chart-line" tone="neutral" />
      <Text variant="heading" align="center">
        No readings in this period
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        Add a reading, or see the earlier ones below.
      </Text>
    </Column>
  );
}

function PeriodFigures({ metric, summary, unit }) {
  const styles = useStyles(createStyles);
  const figureProps = { unit, style: styles.periodFigure };
  return (
    <Row gap={null} isWrapping style={styles.periodFigures}>
      <VitalFigure label="Lowest" values={summary.lowest} {...figureProps} />
      <VitalFigure label="Highest" values={summary.highest} {...figureProps} />
      {metric === 'bp' && (
        <>
          <VitalFigure
            label="Before noon"
            suffix="average"
            values={summary.averageBeforeNoon}
            {...figureProps}
          />
          <VitalFigure
            label="After noon"
            suffix="average"
            values={summary.averageAfterNoon}
            {...figureProps}
          />
        </>
      )}
    </Row>
  );
}

/** The chart and the figures of a period. `trend` is the result of getVitalTrend. */
export function TrendCard({ trend, dayCount, onChangeDayCount }) {
  const styles = useStyles(createStyles);
  const formatter = useFormatter();
  const today = useToday();
  const isNarrowLayout = useIsNarrowLayout();
  const unit = getDisplayUnit(trend.metric, useSettings());
  const summary = useMemo(() => summarizeReadings(trend.readings), [trend]);
  // A selection applies only to the trend that was touched, so new data shows the latest reading.
  const [selection, setSelection] = useState(null);
  const selectedIndex = selection?.trend === trend ? selection.index : null;
  const selectedReading = selectedIndex === null ? null : trend.readings[selectedIndex];

  return (
    <Card>
      {summary ? (
        <>
          <Row isSpread isWrapping style={styles.headline}>
            <VitalFigure
              label={
                selectedReading ? formatReadingTime(selectedReading, formatter, today) : 'Latest'
              }
              labelColor={selectedReading ? 'brand' : 'textMuted'}
              variant="figure"
              values={selectedReading ?? summary.latest}
              unit={unit}
              hasUnitLabel
            />
            <VitalFigure
              label="Average"
              values={summary.average}
              unit={unit}
              style={!isNarrowLayout && styles.average}
            />
          </Row>
          <VitalChart
            trend={trend}
            unit={unit}
            selectedIndex={selectedIndex}
            onSelect={(index) => setSelection({ trend, index })}
          />
        </>
      ) : (
        <EmptyPeriod />
      )}
      <PeriodChips dayCount={dayCount} onChange={onChangeDayCount} />
      {summary && <PeriodFigures metric={trend.metric} summary={summary} unit={unit} />}
    </Card>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    headline: { alignItems: 'flex-end' },
    average: { alignItems: 'flex-end' },
    // As tall as the headline, chart and legend that it replaces, so the period chips do not move.
    emptyPeriod: { minHeight: 282, alignItems: 'center', justifyContent: 'center' },
    periodFigures: {
      alignItems: 'flex-start',
      rowGap: spacing.md,
      marginTop: spacing.xs,
      paddingTop: spacing.lg,
      borderTopWidth: 1,
      borderTopColor: colors.separator,
    },
    periodFigure: { paddingRight: spacing.sm, minWidth: '50%' },
  });
