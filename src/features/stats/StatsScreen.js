import { useState } from 'react';

import { PeriodChips } from '../../components/PeriodChips';
import { ReportLinkRow } from '../../components/ReportLinkRow';
import { EmptyState, ListRow, QueryContent, RowGroup, ScrollContent } from '../../components/ui';
import { useToday } from '../../contexts/ClockContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { formatPeriod } from '../../domain/calendar';
import { getPeriod } from '../../domain/time';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { useActiveProfile } from '../profiles/ActiveProfileContext';
import { TabScreen } from '../profiles/TabScreen';
import { AdherenceCard } from './components/AdherenceCard';
import { DailyDosesCard } from './components/DailyDosesCard';
import { FigureDefinitions } from './components/FigureDefinitions';
import { MedicineBreakdown } from './components/MedicineBreakdown';
import { ProgressTiles } from './components/ProgressTiles';
import { useGetStatisticsQuery } from './stats.api';

const DEFAULT_DAY_COUNT = 30;

export function StatsScreen({ navigation }) {
  const profile = useActiveProfile();
  const today = useToday();
  const formatter = useFormatter();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const query = useFocusedQuery(useGetStatisticsQuery, { profileId: profile.id, today, dayCount });

  function renderStatistics(statistics) {
    const hasScheduledDoses = statistics.counts.scheduledCount > 0;
    return (
      <>
        <AdherenceCard counts={statistics.counts} />
        {hasScheduledDoses ? (
          <>
            <ProgressTiles statistics={statistics} />
            <DailyDosesCard key={statistics.period.startDate} statistics={statistics} />
            <MedicineBreakdown breakdown={statistics.breakdown} />
          </>
        ) : (
          <EmptyState
            icon="chart-bar"
            accentIcons={['calendar-check', 'fire']}
            title="Nothing to chart yet"
            message={`${profile.name} had no scheduled doses in the last ${statistics.dayCount} days. Medicines taken at fixed times are charted here.`}
            action={{ label: 'Go to Cabinet', onPress: () => navigation.navigate('Cabinet') }}
          />
        )}
        <RowGroup>
          <ListRow
            icon="calendar-alt"
            title="Dose history"
            subtitle="Every dose, day by day"
            onPress={() => navigation.navigate('DoseHistory')}
          />
          <ReportLinkRow />
        </RowGroup>
        {hasScheduledDoses && <FigureDefinitions statistics={statistics} />}
      </>
    );
  }

  return (
    <TabScreen
      title="Stats"
      subtitle={formatPeriod(getPeriod(today, dayCount), formatter.formatShortDate)}
    >
      <ScrollContent>
        <PeriodChips dayCount={dayCount} onChange={setDayCount} />
        <QueryContent query={query}>{renderStatistics}</QueryContent>
      </ScrollContent>
    </TabScreen>
  );
}
