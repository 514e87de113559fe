import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { useFormatter } from '../../../contexts/FormatterContext';
import { createRegimenSchema } from './medicineFormSchema';

/** Returns `{ regimen }` with the doseAmount, doseUnit and schedules as typed, or `{ errorMessage }`. */
export function useDraftRegimen() {
  const formatter = useFormatter();
  const schema = useMemo(() => createRegimenSchema(formatter), [formatter]);
  const [scheduleType, doseAmount, doseUnit, schedules] = useWatch({
    name: ['scheduleType', 'doseAmount', 'doseUnit', 'schedules'],
  });

  const { data, error } = schema.safeParse({ scheduleType, doseAmount, doseUnit, schedules });
  return error
    ? { errorMessage: error.issues[0].message }
    : { regimen: { schedules: [], ...data } };
}
