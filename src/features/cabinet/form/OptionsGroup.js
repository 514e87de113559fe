import { useController, useWatch } from 'react-hook-form';

import { DateTimeField, TextField } from '../../../components/form';
import { RowGroup, SwitchRow } from '../../../components/ui';
import { inflectDoseUnit } from '../../../domain/doseUnits';
import { ReminderPermissionBanner } from '../../reminders/ReminderPermissionBanner';
import { useReminderPermissionRequest } from '../../reminders/useReminderPermissionRequest';
import { DisclosureRow } from './DisclosureRow';
import { LimitFields } from './LimitFields';

export function OptionsGroup() {
  const requestPermission = useReminderPermissionRequest();
  const [scheduleType, doseUnit] = useWatch({ name: ['scheduleType', 'doseUnit'] });
  const { value: remindersOn, onChange: setRemindersOn } = useController({
    name: 'remindersOn',
  }).field;
  const isFixed = scheduleType === 'fixed';

  async function changeReminders(isOn) {
    setRemindersOn(isOn);
    if (isOn) {
      await requestPermission();
    }
  }

  return (
    <>
      <RowGroup>
        {isFixed && (
          <SwitchRow icon="bell" title="Reminders" value={remindersOn} onChange={changeReminders} />
        )}
        <DisclosureRow
          icon="prescription-bottle-alt"
          title="Stock and expiry"
          fieldNames={['stockAmount', 'expiryDate']}
        >
          <TextField
            name="stockAmount"
            label={`Amount left (${inflectDoseUnit(doseUnit.trim())})`}
            placeholder="Not counted"
            inputMode="decimal"
          />
          <DateTimeField mode="date" name="expiryDate" label="Expiry date" placeholder="None" />
        </DisclosureRow>
        {isFixed && (
          <DisclosureRow
            icon="hourglass-half"
            title="Dose limits"
            fieldNames={['minIntervalHours', 'maxDosesPer24Hours']}
          >
            <LimitFields />
          </DisclosureRow>
        )}
      </RowGroup>
      {isFixed && remindersOn && <ReminderPermissionBanner />}
    </>
  );
}
