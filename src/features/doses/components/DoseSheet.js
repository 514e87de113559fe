import { useState } from 'react';

import { MedicineIcon } from '../../../components/MedicineIcon';
import { Banner, ListRow, RowGroup, Sheet } from '../../../components/ui';
import { useNow, useToday } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import { getDoseDate, getDoseLocalDateTime, isDoseEditable } from '../../../domain/doseEvent';
import { formatMedicineName } from '../../../domain/medicine';
import { joinDetails } from '../../../domain/text';
import { addDays } from '../../../domain/time';
import { useActiveProfile } from '../../profiles/ActiveProfileContext';
import { LOCKED_DOSE_MESSAGE } from '../doses.commands';
import { DOSE_STATUS_DISPLAY } from '../doseStatuses';
import { DoseRecordRow } from '../DoseRecordRow';
import { ExpiryNotice } from '../ExpiryNotice';
import { useDoseActions } from '../useDoseActions';
import { DoseFields } from './DoseFields';
import { DoseSheetActions } from './DoseSheetActions';

function getInitialFields(doseEvent, today) {
  const { status, scheduledLocalDateTime, takenLocalDateTime, amount, note } = doseEvent;
  const isLateCorrection = status !== 'pending' && getDoseDate(doseEvent) < today;
  const defaultLocalDateTime = isLateCorrection ? scheduledLocalDateTime : null;
  return { takenLocalDateTime: takenLocalDateTime ?? defaultLocalDateTime, amount, note };
}

export function DoseSheet({ doseEvent, medicine, onClose }) {
  const profile = useActiveProfile();
  const formatter = useFormatter();
  const now = useNow();
  const today = useToday();
  const { updateDose, deleteExtraDose } = useDoseActions();
  const [fields, setFields] = useState(() => getInitialFields(doseEvent, today));

  async function setStatus(status) {
    // The time and the amount describe a dose that was taken.
    const changes = status === 'taken' ? fields : { note: fields.note };
    if (await updateDose(doseEvent, medicine, { ...changes, status })) {
      onClose();
    }
  }

  async function deleteDose() {
    if (await deleteExtraDose(doseEvent, medicine)) {
      onClose();
    }
  }

  // A swipe closes the sheet without a chance to ask, so typed text is saved instead of discarded.
  function closeAndSaveNote() {
    onClose();
    if (fields.note !== doseEvent.note) {
      updateDose(doseEvent, medicine, { note: fields.note });
    }
  }

  return (
    <Sheet
      title={formatMedicineName({ name: medicine.name, strength: doseEvent.strength })}
      subtitle={joinDetails([
        profile.name,
        formatter.formatRelativeDateTime(getDoseLocalDateTime(doseEvent), today),
        doseEvent.status !== 'pending' && DOSE_STATUS_DISPLAY[doseEvent.status].label,
      ])}
      leading={<MedicineIcon medicine={medicine} />}
      onClose={closeAndSaveNote}
    >
      {isDoseEditable(doseEvent, now) ? (
        <>
          <ExpiryNotice medicine={medicine} />
          <DoseFields
            fields={fields}
            doseUnit={doseEvent.doseUnit}
            minimumDate={addDays(getDoseDate(doseEvent), -1)}
            onChange={setFields}
          />
          <DoseSheetActions
            doseEvent={doseEvent}
            medicine={medicine}
            onSetStatus={setStatus}
            onDelete={deleteDose}
          />
        </>
      ) : (
        <>
          <RowGroup hasIcons={false}>
            <DoseRecordRow doseEvent={doseEvent} />
            {doseEvent.note && <ListRow title="Note" subtitle={doseEvent.note} />}
          </RowGroup>
          <Banner tone="neutral" icon="lock" message={LOCKED_DOSE_MESSAGE} />
        </>
      )}
    </Sheet>
  );
}
