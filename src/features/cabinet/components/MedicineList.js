import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { MedicineRow } from '../../../components/MedicineRow';
import { RowGroup } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import { isAsNeeded, isScheduleCurrent, listFixedSchedules } from '../../../domain/medicine';
import { describeRegimen, getSchedulePhrases } from '../../../domain/regimen';
import { capitalizeText, preventNumberBreaks } from '../../../domain/text';
import { countDaysBetween, getDatePart } from '../../../domain/time';
import { MedicineBadges } from './MedicineBadges';

function describeAsNeededUse(medicine, formatter, today) {
  const { lastTakenLocalDateTime } = medicine;
  if (!lastTakenLocalDateTime) {
    return describeRegimen(medicine, formatter, today)[0];
  }
  const date = getDatePart(lastTakenLocalDateTime);
  return countDaysBetween(date, today) <= 1
    ? `Last taken ${formatter.formatRelativeDateTime(lastTakenLocalDateTime, today)}`
    : `Last taken ${formatter.formatRelativeDate(date, today)}`;
}

/** One line per current schedule. The amount is omitted only when it is always 1. */
function describeSchedules(medicine, formatter, today) {
  const schedules = listFixedSchedules(medicine);
  const currentSchedules = schedules.filter((schedule) => isScheduleCurrent(schedule, today));
  const isSingleUnit = schedules.every(
    (schedule) => (schedule.doseAmount ?? medicine.doseAmount) === 1,
  );
  const lines = (currentSchedules.length > 0 ? currentSchedules : schedules).map((schedule) => {
    const { amount, frequency, times, dateRange } = getSchedulePhrases(
      medicine,
      schedule,
      formatter,
      today,
    );
    const phrases = [!isSingleUnit && amount, frequency, times, preventNumberBreaks(dateRange)];
    return capitalizeText(phrases.filter(Boolean).join(' '));
  });
  return lines.join('\n');
}

const CabinetRow = memo(function CabinetRow({ medicine }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const describeUse = isAsNeeded(medicine) ? describeAsNeededUse : describeSchedules;
  return (
    <MedicineRow
      medicine={medicine}
      subtitle={describeUse(medicine, formatter, today)}
      accessory={<MedicineBadges medicine={medicine} />}
      onPress={() => navigation.navigate('MedicineDetail', { medicineId: medicine.id })}
    />
  );
});

export function MedicineList({ medicines }) {
  return (
    <RowGroup>
      {medicines.map((medicine) => (
        <CabinetRow key={medicine.id} medicine={medicine} />
      ))}
    </RowGroup>
  );
}
