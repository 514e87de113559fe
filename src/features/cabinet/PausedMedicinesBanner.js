import { useState } from 'react';

import { MedicineRow } from '../../components/MedicineRow';
import { Banner, Button, LinkButton, RowGroup, Sheet } from '../../components/ui';
import { useToday } from '../../contexts/ClockContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { isCourseFinished, omitEndedSchedules } from '../../domain/medicine';
import { describeRegimen } from '../../domain/regimen';
import { useMedicineState } from './useMedicineState';

function describeRemainingRegimen(medicine, formatter, today) {
  return isCourseFinished(medicine, today)
    ? 'Course finished'
    : describeRegimen(omitEndedSchedules(medicine, today), formatter, today).join('\n');
}

// Lists each regimen, because a prescription may have changed during the pause.
function ResumeSheet({ medicines, onClose }) {
  const formatter = useFormatter();
  const today = useToday();
  const { resumeMedicines } = useMedicineState();

  return (
    <Sheet title="Paused medicines" subtitle="Doses start again from now" onClose={onClose}>
      <RowGroup>
        {medicines.map((medicine) => (
          <MedicineRow
            key={medicine.id}
            medicine={medicine}
            subtitle={describeRemainingRegimen(medicine, formatter, today)}
            action={
              <LinkButton
                label="Resume"
                aria-label={`Resume ${medicine.name}`}
                onPress={() => resumeMedicines([medicine])}
              />
            }
          />
        ))}
      </RowGroup>
      {medicines.length > 1 && (
        <Button icon="play" label="Resume all" onPress={() => resumeMedicines(medicines)} />
      )}
    </Sheet>
  );
}

function PausedNotice({ medicines }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        tone="blue"
        icon="pause-circle"
        title={
          medicines.length === 1
            ? `${medicines[0].name} is paused`
            : `${medicines.length} medicines are paused`
        }
        message="No doses or reminders until you resume."
        action={{ label: 'Review and resume', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <ResumeSheet medicines={medicines} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function PausedMedicinesBanner({ medicines }) {
  const pausedMedicines = medicines.filter((medicine) => medicine.paused && !medicine.archived);
  return pausedMedicines.length > 0 && <PausedNotice medicines={pausedMedicines} />;
}
