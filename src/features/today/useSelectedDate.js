import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { getCurrentInstant, useToday } from '../../contexts/ClockContext';
import { toLocalDate } from '../../domain/time';

/**
 * Returns `[selectedDate, selectDate]`. The date is a route param, so that a notification can set
 * it. A selection lasts only for the day on which it was made: the next morning opens on today.
 */
export function useSelectedDate(selectableDates) {
  const navigation = useNavigation();
  const { date, selectedOnDate } = useRoute().params ?? {};
  const today = useToday();

  useEffect(() => {
    if (date && !selectedOnDate) {
      navigation.setParams({ selectedOnDate: toLocalDate(getCurrentInstant()) });
    }
  }, [navigation, date, selectedOnDate]);

  const isExpired = Boolean(selectedOnDate) && selectedOnDate < today;
  const selectedDate = selectableDates.includes(date) && !isExpired ? date : today;
  const selectDate = (nextDate) => navigation.setParams({ date: nextDate, selectedOnDate: today });
  return [selectedDate, selectDate];
}
