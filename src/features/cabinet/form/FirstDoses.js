import { useController } from 'react-hook-form';

import { RowGroup, SwitchRow } from '../../../components/ui';
import { useNow, useToday } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import { planDoseReconciliation } from '../../../domain/doseReconciliation';
import { expandSchedule, listNextDoses } from '../../../domain/schedule';
import { formatList } from '../../../domain/text';
import { getLaterValue, getPeriod, toLocalDateTime } from '../../../domain/time';
import { NEXT_DOSE_COUNT, NextDoses } from '../components/NextDoses';
import { useDraftRegimen } from './useDraftRegimen';

function EarlierDosesSwitch({ regimen, currentLocalDateTime }) {
  const formatter = useFormatter();
  const today = useToday();
  const { value, onChange } = useController({ name: 'includesEarlierDoses' }).field;
  const earlierTimes = expandSchedule(regimen, getPeriod(today, 1))
    .filter((dose) => dose.scheduledLocalDateTime < currentLocalDateTime)
    .map((dose) => formatter.formatTimePart(dose.scheduledLocalDateTime));

  if (earlierTimes.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      <SwitchRow
        icon="history"
        title="Include today’s earlier doses"
        subtitle={formatList(earlierTimes)}
        value={value}
        onChange={onChange}
      />
    </RowGroup>
  );
}

/** Shows when the regimen as typed would begin. `detail` is undefined for a new medicine. */
export function FirstDoses({ detail }) {
  const today = useToday();
  const currentLocalDateTime = toLocalDateTime(useNow());
  const { regimen } = useDraftRegimen();
  if (!regimen) {
    return null;
  }

  const plan =
    detail &&
    planDoseReconciliation({ ...detail.medicine, ...regimen }, detail.scheduledDoses, today);
  const scheduleEffectiveFrom = getLaterValue(
    currentLocalDateTime,
    plan?.scheduleEffectiveFrom ?? '',
  );
  const nextDoses = listNextDoses({ ...regimen, scheduleEffectiveFrom }, today, NEXT_DOSE_COUNT);

  return (
    <>
      {!detail && (
        <EarlierDosesSwitch regimen={regimen} currentLocalDateTime={currentLocalDateTime} />
      )}
      <NextDoses doses={nextDoses} doseUnit={regimen.doseUnit} />
    </>
  );
}
