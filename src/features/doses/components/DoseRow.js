import { memo, useState } from 'react';

import { MedicineRow } from '../../../components/MedicineRow';
import { IconButton, Text } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import {
  canAnswerDirectly,
  getDoseDate,
  getDoseLocalDateTime,
  isExtraDose,
} from '../../../domain/doseEvent';
import { formatMedicineName } from '../../../domain/medicine';
import { joinDetails, preventNumberBreaks } from '../../../domain/text';
import { getDatePart } from '../../../domain/time';
import { DOSE_STATUS_DISPLAY } from '../doseStatuses';
import { describeExpiry, ExpiryNotice } from '../ExpiryNotice';
import { useDoseActions } from '../useDoseActions';
import { DoseSheet } from './DoseSheet';
import { DoseStatusMark } from './DoseStatusMark';

function describeStatus(doseEvent, formatter, today) {
  const { status, takenLocalDateTime } = doseEvent;
  if (status !== 'taken') {
    return DOSE_STATUS_DISPLAY[status].label;
  }
  return getDatePart(takenLocalDateTime) === getDoseDate(doseEvent)
    ? `Taken ${formatter.formatTimePart(takenLocalDateTime)}`
    : `Taken ${formatter.formatRelativeDateTime(takenLocalDateTime, today)}`;
}

// Memoized so that taking one dose renders one row: RTK Query keeps unchanged records identical.
export const DoseRow = memo(function DoseRow({ doseEvent, medicine, hasIcon, showsScheduledTime }) {
  const formatter = useFormatter();
  const today = useToday();
  const { takeDoses } = useDoseActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { status, strength, note } = doseEvent;
  const isTakenOnTap = canAnswerDirectly(doseEvent, today);
  const fullName = formatMedicineName({ name: medicine.name, strength });
  const amount = formatter.formatDoseAmount(doseEvent.amount, doseEvent.doseUnit);
  const scheduledTime =
    !isExtraDose(doseEvent) && formatter.formatTimePart(doseEvent.scheduledLocalDateTime);
  const timePhrase = formatter.formatTimePhrase(getDoseLocalDateTime(doseEvent), today);
  const statusText = describeStatus(doseEvent, formatter, today);
  const remark = joinDetails([isTakenOnTap && medicine.usage, note]);
  const expiryText = isTakenOnTap && describeExpiry(medicine, formatter, today);
  const amountText = joinDetails([showsScheduledTime && scheduledTime, amount]);
  const hasRoomForStatus = hasIcon && amountText === amount;
  // The visible text in its own order, for voice control, and then the time that the group shows.
  const labelParts = [fullName, amountText, statusText, remark, expiryText, `dose ${timePhrase}`];
  const openSheet = () => setIsSheetOpen(true);

  return (
    <>
      <MedicineRow
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityHint={isTakenOnTap ? 'Marks this dose as taken' : 'Opens this dose'}
        medicine={medicine}
        strength={strength}
        hasIcon={hasIcon}
        trailing={<DoseStatusMark status={status} />}
        onPress={isTakenOnTap ? () => takeDoses([doseEvent], [medicine]) : openSheet}
        onLongPress={openSheet}
        action={
          <IconButton
            icon="ellipsis-v"
            iconSize={15}
            label={`Options for ${fullName} ${timePhrase}`}
            onPress={openSheet}
          />
        }
      >
        <Text variant="caption" color="textMuted">
          {preventNumberBreaks(amountText)}
          {hasRoomForStatus ? ' · ' : '\n'}
          <Text
            variant={status === 'pending' ? 'caption' : 'captionStrong'}
            color={DOSE_STATUS_DISPLAY[status].color}
          >
            {preventNumberBreaks(statusText)}
          </Text>
        </Text>
        {remark !== '' && (
          <Text variant="caption" color="textMuted">
            {remark}
          </Text>
        )}
        {isTakenOnTap && <ExpiryNotice medicine={medicine} />}
      </MedicineRow>
      {isSheetOpen && (
        <DoseSheet
          doseEvent={doseEvent}
          medicine={medicine}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});
