import { useFormContext, useWatch } from 'react-hook-form';

import { FieldRow, SelectButton, TextField } from '../../../components/form';
import { FieldFrame } from '../../../components/ui';
import { getIsoWeekday, ISO_WEEKDAYS } from '../../../domain/time';
import { WeekdaysField } from './WeekdaysField';

const REPEAT_OPTIONS = [
  {
    value: 'weekdays',
    icon: 'calendar-week',
    label: 'On these days',
    hint: 'Every day, or the days you choose',
  },
  { value: 'weekly', icon: 'calendar-day', label: 'Once a week', hint: 'On one day each week' },
  {
    value: 'interval',
    icon: 'redo',
    label: 'Every few days',
    hint: 'Such as every 2 or every 14 days',
  },
  {
    value: 'cycle',
    icon: 'sync-alt',
    label: 'Days on, days off',
    hint: 'Such as 21 days on and 7 off',
  },
];

/** `path` is the form path of one schedule, such as "schedules.0". */
export function RepeatFields({ path }) {
  const { getValues, setValue } = useFormContext();
  const [repeatMode, daysOfWeek] = useWatch({ name: [`${path}.repeatMode`, `${path}.daysOfWeek`] });

  function selectOption(option) {
    const isWeekly = option === 'weekly';
    const startWeekday = getIsoWeekday(getValues(`${path}.startDate`));
    setValue(`${path}.repeatMode`, option, { shouldDirty: true });
    setValue(`${path}.daysOfWeek`, isWeekly ? [startWeekday] : ISO_WEEKDAYS, { shouldDirty: true });
  }

  return (
    <>
      <FieldFrame label="Repeats">
        <SelectButton
          label="Repeats"
          options={REPEAT_OPTIONS}
          value={repeatMode}
          onChange={selectOption}
        />
      </FieldFrame>
      {repeatMode === 'interval' && (
        <TextField
          name={`${path}.intervalDays`}
          label="Every how many days?"
          hint="Counted from the start date. 2 means every other day."
          inputMode="numeric"
        />
      )}
      {repeatMode === 'cycle' && (
        <FieldFrame hint="The first day on is the start date.">
          <FieldRow>
            <TextField
              name={`${path}.cycleActiveDays`}
              label="Days on"
              inputMode="numeric"
              isHalfWidth
            />
            <TextField
              name={`${path}.cycleInactiveDays`}
              label="Days off"
              inputMode="numeric"
              isHalfWidth
            />
          </FieldRow>
        </FieldFrame>
      )}
      {/* An imported cycle can also be limited to some weekdays. */}
      {(repeatMode === 'weekdays' || daysOfWeek.length < ISO_WEEKDAYS.length) && (
        <WeekdaysField name={`${path}.daysOfWeek`} isSingleChoice={repeatMode === 'weekly'} />
      )}
    </>
  );
}
