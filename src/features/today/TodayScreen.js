import { useNavigation } from '@react-navigation/native';

import { Button, EmptyState, QueryContent, ScrollContent } from '../../components/ui';
import { useToday } from '../../contexts/ClockContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { isExtraDose } from '../../domain/doseEvent';
import { hasReminders, isAsNeeded, isMedicineActive } from '../../domain/medicine';
import { capitalizeText } from '../../domain/text';
import { getPeriod, listDates } from '../../domain/time';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { PausedMedicinesBanner } from '../cabinet/PausedMedicinesBanner';
import { SupplyAlerts } from '../cabinet/SupplyAlerts';
import { CheckInCard } from '../health/CheckInCard';
import { ExportReminderCard } from '../importExport/ExportReminderCard';
import { useActiveProfile } from '../profiles/ActiveProfileContext';
import { TabScreen } from '../profiles/TabScreen';
import { ReminderPermissionBanner } from '../reminders/ReminderPermissionBanner';
import { DaySchedule } from './components/DaySchedule';
import { ExtraDoseSection } from './components/ExtraDoseSection';
import { UnscheduledDosing } from './components/UnscheduledDosing';
import { WeekStrip } from './components/WeekStrip';
import { useGetTodayQuery } from './today.api';
import { useSelectedDate } from './useSelectedDate';

const WEEK_DAY_COUNT = 7;

function NoMedicinesState() {
  const navigation = useNavigation();
  const profile = useActiveProfile();
  return (
    <EmptyState
      icon="pills"
      accentIcons={['clock', 'bell']}
      title="No medicines scheduled"
      message={`Add what ${profile.name} takes, and each day’s doses will appear here.`}
      action={{ label: 'Go to Cabinet', onPress: () => navigation.navigate('Cabinet') }}
    />
  );
}

function CurrentDay({ medicines, doseEvents }) {
  const today = useToday();
  const currentMedicines = medicines.filter((medicine) => !medicine.archived);
  const hasSchedule = !currentMedicines.every(isAsNeeded) || !doseEvents.every(isExtraDose);

  return (
    <>
      {medicines.filter(isMedicineActive).some(hasReminders) && <ReminderPermissionBanner />}
      <PausedMedicinesBanner medicines={medicines} />
      {hasSchedule && <DaySchedule date={today} doseEvents={doseEvents} medicines={medicines} />}
      {currentMedicines.length === 0 && <NoMedicinesState />}
      <UnscheduledDosing medicines={medicines} doseEvents={doseEvents} />
      <CheckInCard />
      <SupplyAlerts medicines={medicines} />
      <ExportReminderCard />
    </>
  );
}

export function TodayScreen() {
  const profile = useActiveProfile();
  const formatter = useFormatter();
  const today = useToday();
  const weekDates = listDates(getPeriod(today, WEEK_DAY_COUNT));
  const [date, selectDate] = useSelectedDate(weekDates);
  const query = useFocusedQuery(useGetTodayQuery, { profileId: profile.id, today });

  return (
    <TabScreen
      title={capitalizeText(formatter.formatRelativeDate(date, today))}
      subtitle={formatter.formatWeekdayDate(date)}
    >
      <ScrollContent>
        <QueryContent query={query}>
          {({ medicines, doseEvents }) => (
            <>
              {medicines.length > 0 && (
                <WeekStrip
                  dates={weekDates}
                  selectedDate={date}
                  doseEvents={doseEvents}
                  onSelect={selectDate}
                />
              )}
              {date === today ? (
                <CurrentDay medicines={medicines} doseEvents={doseEvents} />
              ) : (
                <>
                  <DaySchedule date={date} doseEvents={doseEvents} medicines={medicines} />
                  <ExtraDoseSection date={date} doseEvents={doseEvents} medicines={medicines} />
                  <Button
                    variant="secondary"
                    icon="calendar-day"
                    label="Back to today"
                    onPress={() => selectDate(today)}
                  />
                </>
              )}
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </TabScreen>
  );
}
