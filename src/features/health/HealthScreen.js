import { useState } from 'react';

import {
  Column,
  FloatingActionButton,
  QueryContent,
  ScrollContent,
  SegmentedControl,
} from '../../components/ui';
import { useToday } from '../../contexts/ClockContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { useStyles } from '../../contexts/ThemeContext';
import { formatCount } from '../../domain/text';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { useActiveProfile } from '../profiles/ActiveProfileContext';
import { TabScreen } from '../profiles/TabScreen';
import { SymptomsSegment } from './components/SymptomsSegment';
import { VitalsSegment } from './components/VitalsSegment';
import { useGetHealthOverviewQuery } from './health.api';
import { OVERVIEW_DAY_COUNT } from './health.commands';
import { createStyles } from './HealthScreen.style';

const DEFAULT_SUBTITLE = 'Readings and diary';

const SEGMENT_OPTIONS = [
  { value: 'vitals', label: 'Vitals' },
  { value: 'symptoms', label: 'Symptoms' },
];

function describeLastReading({ metricUsage }, metric, formatter, today) {
  const { lastLocalDateTime } = metricUsage.find((usage) => usage.metric === metric);
  return lastLocalDateTime
    ? `Last reading ${formatter.formatRelativeDateTime(lastLocalDateTime, today)}`
    : DEFAULT_SUBTITLE;
}

function describeEntryCount({ entryCount }) {
  return entryCount > 0
    ? `${formatCount(entryCount, 'diary entry', 'diary entries')} in ${OVERVIEW_DAY_COUNT} days`
    : DEFAULT_SUBTITLE;
}

/** Route params: `metric`, which defaults to the one that the profile measures most often. */
export function HealthScreen({ navigation, route }) {
  const styles = useStyles(createStyles);
  const formatter = useFormatter();
  const today = useToday();
  const profileId = useActiveProfile().id;
  const [segment, setSegment] = useState('vitals');
  const overviewQuery = useFocusedQuery(useGetHealthOverviewQuery, { profileId, today });
  const overview = overviewQuery.data;

  if (!overview || overviewQuery.isError) {
    return (
      <TabScreen title="Health">
        <ScrollContent>
          <QueryContent query={overviewQuery} />
        </ScrollContent>
      </TabScreen>
    );
  }

  const isVitals = segment === 'vitals';
  const metric = route.params?.metric ?? overview.metricUsage[0].metric;
  const subtitle = isVitals
    ? describeLastReading(overview, metric, formatter, today)
    : describeEntryCount(overview);
  const addReading = () => navigation.navigate('VitalForm', { metric });
  const addEntry = () => navigation.navigate('SymptomForm');

  return (
    <TabScreen title="Health" subtitle={subtitle}>
      <Column style={styles.segments}>
        <SegmentedControl
          label="Health records"
          options={SEGMENT_OPTIONS}
          value={segment}
          onChange={setSegment}
        />
      </Column>
      {isVitals ? (
        <>
          <VitalsSegment
            metric={metric}
            onChangeMetric={(nextMetric) => navigation.setParams({ metric: nextMetric })}
            onAdd={addReading}
          />
          <FloatingActionButton label="Add reading" onPress={addReading} />
        </>
      ) : (
        <>
          <SymptomsSegment onAdd={addEntry} />
          <FloatingActionButton label="Add diary entry" onPress={addEntry} />
        </>
      )}
    </TabScreen>
  );
}
