import { Row, StatTile } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import { calculateAdherence, countDoseStatuses } from '../../../domain/adherence';
import { isAsNeeded } from '../../../domain/medicine';
import { formatAdherence } from '../../../domain/statistics';
import { forecastRunOutDate, getRemainingStock } from '../../../domain/stock';
import { capitalizeText, formatCount } from '../../../domain/text';
import { countDaysBetween, getDatePart } from '../../../domain/time';
import { ADHERENCE_DAY_COUNT } from '../cabinet.commands';

function AdherenceTile({ scheduledDoses }) {
  const value = formatAdherence(calculateAdherence(countDoseStatuses(scheduledDoses)));
  const label = `${ADHERENCE_DAY_COUNT} days`;
  return (
    <StatTile
      icon="check-circle"
      label={label}
      value={value}
      aria-label={`Adherence over ${label}: ${value}`}
    />
  );
}

function LastTakenTile({ medicine: { lastTakenLocalDateTime } }) {
  const formatter = useFormatter();
  const today = useToday();
  const day = lastTakenLocalDateTime
    ? formatter.formatRelativeDate(getDatePart(lastTakenLocalDateTime), today)
    : 'not yet';
  return <StatTile icon="history" label="Last taken" value={capitalizeText(day)} />;
}

function StockTile({ medicine }) {
  const formatter = useFormatter();
  const today = useToday();
  const remainingAmount = getRemainingStock(medicine);
  const runOutDate = forecastRunOutDate(medicine, today);

  if (!runOutDate) {
    return (
      <StatTile
        icon="prescription-bottle-alt"
        label="Left"
        value={formatter.formatDoseAmount(remainingAmount, medicine.doseUnit)}
      />
    );
  }
  return (
    <StatTile
      icon="prescription-bottle-alt"
      label={`${formatter.formatNumber(remainingAmount)} left`}
      value={formatCount(countDaysBetween(today, runOutDate), 'day')}
    />
  );
}

export function MedicineFigures({ medicine, scheduledDoses }) {
  const hasStock = medicine.stockAmount !== null;
  return (
    <Row gap="md" isWrapping>
      {!isAsNeeded(medicine) && <AdherenceTile scheduledDoses={scheduledDoses} />}
      {(isAsNeeded(medicine) || !hasStock) && <LastTakenTile medicine={medicine} />}
      {hasStock && <StockTile medicine={medicine} />}
    </Row>
  );
}
