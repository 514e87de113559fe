import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { MedicineRow } from '../../../components/MedicineRow';
import { RowGroup } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import { isAsNeeded, isScheduleCurrent, listFixedSchedules } from '../../../domain/medicine';
import { describeRegimen, getSchedulePhrases } from '../../../domain/regimen';
import { capitalizeText } from '../../../domain/text';
import { MedicineBadges } from './MedicineBadges';

function describeUse(medicine, formatter, today) {
  if (isAsNeeded(medicine)) {
    return medicine.lastTakenAt
      ? `Last taken ${formatter.formatRelativeDateTime(medicine.lastTakenLocalDateTime, today)}`
      : describeRegimen(medicine, formatter, today)[0];
  }
  const schedules = listFixedSchedules(medicine);
  if (schedules.length === 1) {
    const { frequency, times, dateRange } = getSchedulePhrases(
      medicine,
      schedules[0],
      formatter,
      today,
    );
    return capitalizeText(`${frequency} ${times} ${dateRange}`.trim());
  }
  const currentSchedules = schedules.filter((schedule) => isScheduleCurrent(schedule, today));
  const shownSchedules = currentSchedules.length > 0 ? currentSchedules : schedules;
  return describeRegimen({ ...medicine, schedules: shownSchedules }, formatter, today).join('\n');
}

const CabinetRow = memo(function CabinetRow({ medicine }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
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
