import { useState } from 'react';

import { MedicineIcon } from '../../components/MedicineIcon';
import { Button, Column, Sheet, Text, useDialog } from '../../components/ui';
import { useNow, useToday } from '../../contexts/ClockContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { selectDueDoses } from '../../domain/doseEvent';
import { describeDoseLimits } from '../../domain/doseWarnings';
import { formatMedicineName } from '../../domain/medicine';
import { iteratePlannedDoses } from '../../domain/schedule';
import { joinDetails } from '../../domain/text';
import { addDays } from '../../domain/time';
import { useActiveProfile } from '../profiles/ActiveProfileContext';
import { DoseFields } from './components/DoseFields';
import { RecentUseLines } from './RecentUseLines';
import { useDoseActions } from './useDoseActions';

// An older dose could be locked as soon as it is logged.
const MAX_BACKDATE_DAYS = 6;

// During a taper, the medicine's own doseAmount is that of the first step.
function getCurrentDoseAmount(medicine, today) {
  const [plannedDose] = iteratePlannedDoses(medicine, today);
  return plannedDose?.amount ?? medicine.doseAmount;
}

/** Logs a dose outside the schedule. `doseEvents` are the profile's doses of the past week. */
export function ExtraDoseSheet({ medicine, doseEvents, onClose }) {
  const profile = useActiveProfile();
  const formatter = useFormatter();
  const now = useNow();
  const today = useToday();
  const { requestChoice } = useDialog();
  const { logExtraDose, updateDose } = useDoseActions();
  const dueDose = selectDueDoses(doseEvents, now).find((dose) => dose.medicineId === medicine.id);
  const [fields, setFields] = useState(() => ({
    takenLocalDateTime: null,
    amount: dueDose?.amount ?? getCurrentDoseAmount(medicine, today),
    note: null,
  }));
  const limits = describeDoseLimits(medicine);

  function requestDoseKind() {
    const time = formatter.formatTimePart(dueDose.scheduledLocalDateTime);
    return requestChoice({
      icon: 'clock',
      title: `Is this the ${time} dose?`,
      message: `${medicine.name} is due and hasn’t been marked yet.`,
      choices: [
        { value: 'scheduled', label: `Mark the ${time} dose` },
        { value: 'extra', label: 'Log an extra dose', variant: 'tinted' },
      ],
    });
  }

  async function recordDose() {
    const doseKind = dueDose ? await requestDoseKind() : 'extra';
    if (doseKind === 'scheduled') {
      const note = fields.note ?? dueDose.note;
      return updateDose(dueDose, medicine, { ...fields, status: 'taken', note });
    }
    return doseKind === 'extra' && logExtraDose(medicine, fields);
  }

  async function handleLog() {
    if (await recordDose()) {
      onClose();
    }
  }

  return (
    <Sheet
      title={formatMedicineName(medicine)}
      subtitle={joinDetails([`For ${profile.name}`, medicine.usage])}
      leading={<MedicineIcon medicine={medicine} />}
      onClose={onClose}
    >
      <Column>
        {limits && (
          <Text variant="caption" color="textMuted">
            Your limits: {limits}
          </Text>
        )}
        <RecentUseLines medicine={medicine} doseEvents={doseEvents} />
      </Column>
      <DoseFields
        fields={fields}
        doseUnit={medicine.doseUnit}
        minimumDate={addDays(today, -MAX_BACKDATE_DAYS)}
        onChange={setFields}
      />
      <Button icon="check" label="Log dose" onPress={handleLog} />
    </Sheet>
  );
}
