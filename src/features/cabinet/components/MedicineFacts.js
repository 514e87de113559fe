import { LinkButton, ListRow, RowGroup } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import { describeDoseLimits } from '../../../domain/doseWarnings';
import {
  hasReminders,
  isAsNeeded,
  isExpired,
  isScheduleCurrent,
  listFixedSchedules,
} from '../../../domain/medicine';
import { describeRegimen, getSchedulePhrases } from '../../../domain/regimen';
import { forecastRunOutDate, getRemainingStock } from '../../../domain/stock';
import { capitalizeText } from '../../../domain/text';
import { useStockActions } from '../useStockActions';

function ScheduleRow({ medicine, schedule }) {
  const formatter = useFormatter();
  const today = useToday();
  const { amount, frequency, times, dateRange } = getSchedulePhrases(
    medicine,
    schedule,
    formatter,
    today,
  );
  const isCurrent = isScheduleCurrent(schedule, today);

  return (
    <ListRow
      accessible
      icon="clock"
      tone={isCurrent ? 'brand' : 'neutral'}
      title={[`${amount} ${frequency}`, times].join(schedule.times.length > 1 ? '\n' : ' ')}
      titleColor={isCurrent ? 'text' : 'textMuted'}
      subtitle={capitalizeText(
        dateRange || `started ${formatter.formatLongDateWithYear(schedule.startDate)}`,
      )}
    />
  );
}

function StockRow({ medicine }) {
  const formatter = useFormatter();
  const today = useToday();
  const { recountStock } = useStockActions(medicine);
  const runOutDate = forecastRunOutDate(medicine, today);

  return (
    <ListRow
      accessible
      icon="prescription-bottle-alt"
      title={`${formatter.formatDoseAmount(getRemainingStock(medicine), medicine.doseUnit)} left`}
      subtitle={runOutDate && `Runs out on ${formatter.formatDate(runOutDate, today)}`}
      action={<LinkButton label="Recount" onPress={recountStock} />}
    />
  );
}

/** The regimen, limits, reminders, stock, expiry date and notes of a medicine. */
export function MedicineFacts({ medicine, nextDose }) {
  const formatter = useFormatter();
  const today = useToday();
  const limits = describeDoseLimits(medicine);
  const hasExpired = isExpired(medicine, today);
  const areRemindersOn = hasReminders(medicine);

  return (
    <RowGroup>
      {listFixedSchedules(medicine).map((schedule) => (
        <ScheduleRow key={schedule.id} medicine={medicine} schedule={schedule} />
      ))}
      {isAsNeeded(medicine) && (
        <ListRow
          icon="hand-holding-medical"
          title={describeRegimen(medicine, formatter, today)[0]}
        />
      )}
      {nextDose && (
        <ListRow
          accessible
          icon={areRemindersOn ? 'bell' : 'bell-slash'}
          tone={areRemindersOn ? 'brand' : 'neutral'}
          title={areRemindersOn ? 'Reminders on' : 'Reminders off'}
          subtitle={
            areRemindersOn &&
            `Next ${formatter.formatRelativeDateTime(nextDose.scheduledLocalDateTime, today)}`
          }
        />
      )}
      {limits && (
        <ListRow
          accessible
          icon="hourglass-half"
          title="Your limits"
          subtitle={capitalizeText(limits)}
        />
      )}
      {medicine.stockAmount !== null && <StockRow medicine={medicine} />}
      {medicine.expiryDate && (
        <ListRow
          accessible
          icon="calendar-times"
          tone={hasExpired ? 'danger' : 'brand'}
          title={hasExpired ? 'Expired' : 'Expires'}
          subtitle={formatter.formatLongDateWithYear(medicine.expiryDate)}
        />
      )}
      {medicine.notes && (
        <ListRow accessible icon="sticky-note" title="Notes" subtitle={medicine.notes} />
      )}
    </RowGroup>
  );
}
