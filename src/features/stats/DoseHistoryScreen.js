import { useState } from 'react';

import { MedicineRow } from '../../components/MedicineRow';
import {
  ListRow,
  QueryContent,
  RowGroup,
  ScrollContent,
  Section,
  StackScreen,
} from '../../components/ui';
import { useToday } from '../../contexts/ClockContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { DoseList } from '../doses/DoseList';
import { useActiveProfile } from '../profiles/ActiveProfileContext';
import { MonthCalendar } from './components/MonthCalendar';
import { useGetDoseHistoryQuery } from './stats.api';

/** Optional route params: `medicineId` shows one medicine's doses, and `date` is the initial day. */
export function DoseHistoryScreen({ route }) {
  const profile = useActiveProfile();
  const today = useToday();
  const formatter = useFormatter();
  const [selectedDate, setSelectedDate] = useState(route.params?.date ?? null);
  const query = useFocusedQuery(useGetDoseHistoryQuery, {
    profileId: profile.id,
    medicineId: route.params?.medicineId ?? null,
    selectedDate,
    today,
  });

  return (
    <StackScreen title={`${profile.name}’s dose history`}>
      <ScrollContent>
        <QueryContent query={query}>
          {({ date, medicine, medicines, dailyCounts, doseEvents }) => (
            <>
              {medicine && (
                <RowGroup>
                  <MedicineRow medicine={medicine} subtitle="Showing this medicine only" />
                </RowGroup>
              )}
              <MonthCalendar
                selectedDate={date}
                dailyCounts={dailyCounts}
                onSelectDate={setSelectedDate}
              />
              <Section title={formatter.formatWeekdayDate(date)}>
                {doseEvents.length > 0 ? (
                  <DoseList doseEvents={doseEvents} medicines={medicines} />
                ) : (
                  <RowGroup>
                    <ListRow
                      icon="calendar-day"
                      tone="neutral"
                      title="No doses on this day"
                      subtitle="Choose another day or month."
                    />
                  </RowGroup>
                )}
              </Section>
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
