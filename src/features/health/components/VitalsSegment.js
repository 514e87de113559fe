import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column, EmptyState, QueryContent, Section } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { getPeriod } from '../../../domain/time';
import { useFocusedQuery } from '../../../hooks/useFocusedQuery';
import { useActiveProfile } from '../../profiles/ActiveProfileContext';
import { useGetVitalReadingsInfiniteQuery, useGetVitalTrendQuery } from '../health.api';
import { METRIC_ICONS } from '../healthIcons';
import { formatMetricName } from '../healthText';
import { MetricChips } from './MetricChips';
import { PagedList } from './PagedList';
import { ReadingRow } from './ReadingRow';
import { TrendCard } from './TrendCard';

const DEFAULT_DAY_COUNT = 30;

export function VitalsSegment({ metric, onChangeMetric, onAdd }) {
  const styles = useStyles(createStyles);
  const { id: profileId, name: profileName } = useActiveProfile();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const period = getPeriod(useToday(), dayCount);
  const trendQuery = useFocusedQuery(useGetVitalTrendQuery, { profileId, metric, period });
  const listQuery = useGetVitalReadingsInfiniteQuery({ profileId, metric });
  const hasReadings = !listQuery.isError && listQuery.data?.pages[0].records.length > 0;

  const header = (
    <Column gap="md" style={hasReadings ? styles.headerAboveRows : styles.header}>
      <MetricChips value={metric} onChange={onChangeMetric} />
      {hasReadings && (
        <>
          <QueryContent query={trendQuery}>
            {(trend) => (
              <TrendCard trend={trend} dayCount={dayCount} onChangeDayCount={setDayCount} />
            )}
          </QueryContent>
          <Section title="Readings" />
        </>
      )}
    </Column>
  );

  return (
    <PagedList
      label="Vitals list"
      query={listQuery}
      header={header}
      renderRecord={(reading, position) => <ReadingRow reading={reading} {...position} />}
      emptyState={
        <EmptyState
          icon={METRIC_ICONS[metric]}
          accentIcons={['chart-line', 'pen']}
          title="No readings yet"
          message={`Add ${profileName}’s ${formatMetricName(metric)}, and a chart will show how it changes.`}
          action={{ label: 'Add first reading', onPress: onAdd }}
        />
      }
    />
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    header: { marginBottom: spacing.md },
    headerAboveRows: { marginBottom: spacing.sm },
  });
