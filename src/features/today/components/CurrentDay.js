import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../../components/ui';
import { useNow, useToday } from '../../../contexts/ClockContext';
import { isExtraDose } from '../../../domain/doseEvent';
import { hasReminders, isAsNeeded, isMedicineActive } from '../../../domain/medicine';
import { addDays, getTimePart, toLocalDateTime } from '../../../domain/time';
import { PausedMedicinesBanner } from '../../cabinet/PausedMedicinesBanner';
import { SupplyAlerts } from '../../cabinet/SupplyAlerts';
import { CheckInCard } from '../../health/CheckInCard';
import { ExportReminderCard } from '../../importExport/ExportReminderCard';
import { useActiveProfile } from '../../profiles/ActiveProfileContext';
import { ReminderPermissionBanner } from '../../reminders/ReminderPermissionBanner';
import { AsNeededSection } from './AsNeededSection';
import { DaySchedule, MORNING_START_TIME } from './DaySchedule';
import { ExtraDoseSection } from './ExtraDoseSection';
import { LogExtraDoseButton } from './LogExtraDoseButton';

function NoMedicinesState() {
  const navigation = useNavigation();
  const profile = useActiveProfile();
  return (
    <EmptyState
      icon="pills"
      accentIcons={['clock', 'bell']}
      title="No medicines scheduled"
      message={`Add what ${profile.name} takes, and each day’s doses will appear here.`}
      action={{ label: 'Go to Cabinet', onPress: () => navigation.navigate('Cabinet') }}
    />
  );
}

export function CurrentDay({ medicines, doseEvents }) {
  const today = useToday();
  const isBeforeMorning = getTimePart(toLocalDateTime(useNow())) < MORNING_START_TIME;
  const currentMedicines = medicines.filter((medicine) => !medicine.archived);
  const hasSchedule = !currentMedicines.every(isAsNeeded) || !doseEvents.every(isExtraDose);

  const schedule = hasSchedule && (
    <DaySchedule key="schedule" date={today} doseEvents={doseEvents} medicines={medicines} />
  );
  const asNeeded = <AsNeededSection key="asNeeded" medicines={medicines} doseEvents={doseEvents} />;

  return (
    <>
      {medicines.filter(isMedicineActive).some(hasReminders) && <ReminderPermissionBanner />}
      <PausedMedicinesBanner medicines={medicines} />
      {/* In the night the app is opened for an as-needed dose, which must not need scrolling. */}
      {isBeforeMorning ? [asNeeded, schedule] : [schedule, asNeeded]}
      {isBeforeMorning && (
        <ExtraDoseSection
          title="Extra doses yesterday"
          date={addDays(today, -1)}
          doseEvents={doseEvents}
          medicines={medicines}
        />
      )}
      <ExtraDoseSection date={today} doseEvents={doseEvents} medicines={medicines} />

      {currentMedicines.length === 0 ? (
        <NoMedicinesState />
      ) : (
        <LogExtraDoseButton medicines={currentMedicines} doseEvents={doseEvents} />
      )}
      <CheckInCard />
      <SupplyAlerts medicines={medicines} />
      <ExportReminderCard />
    </>
  );
}
