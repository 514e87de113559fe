import { Button, QueryContent, ScrollContent } from '../../components/ui';
import { useToday } from '../../contexts/ClockContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { capitalizeText } from '../../domain/text';
import { getPeriod, listDates } from '../../domain/time';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { useActiveProfile } from '../profiles/ActiveProfileContext';
import { TabScreen } from '../profiles/TabScreen';
import { CurrentDay } from './components/CurrentDay';
import { DaySchedule } from './components/DaySchedule';
import { ExtraDoseSection } from './components/ExtraDoseSection';
import { WeekStrip } from './components/WeekStrip';
import { useGetTodayQuery } from './today.api';
import { useSelectedDate } from './useSelectedDate';

const WEEK_DAY_COUNT = 7;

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
