import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MedicineRow } from '../../components/MedicineRow';
import { Banner, Button, LinkButton, Row, RowGroup, Sheet } from '../../components/ui';
import { useToday } from '../../contexts/ClockContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { isCourseFinished, omitEndedSchedules } from '../../domain/medicine';
import { describeRegimen } from '../../domain/regimen';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useMedicineState } from './useMedicineState';

// Shows the regimen, because a prescription may have changed during the pause.
function PausedMedicineRow({ medicine, onResume }) {
  const formatter = useFormatter();
  const today = useToday();
  const isNarrowLayout = useIsNarrowLayout();
  const subtitle = isCourseFinished(medicine, today)
    ? 'Course finished'
    : describeRegimen(omitEndedSchedules(medicine, today), formatter, today).join('\n');
  const button = (
    <LinkButton label="Resume" aria-label={`Resume ${medicine.name}`} onPress={onResume} />
  );

  return (
    <MedicineRow medicine={medicine} subtitle={subtitle} action={!isNarrowLayout && button}>
      {isNarrowLayout && <Row style={styles.stackedButton}>{button}</Row>}
    </MedicineRow>
  );
}

function ResumeSheet({ medicines, onClose }) {
  const { resumeMedicines } = useMedicineState();

  return (
    <Sheet title="Paused medicines" subtitle="Doses start again from now" onClose={onClose}>
      <RowGroup>
        {medicines.map((medicine) => (
          <PausedMedicineRow
            key={medicine.id}
            medicine={medicine}
            onResume={() => resumeMedicines([medicine])}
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

const styles = StyleSheet.create({
  stackedButton: { marginLeft: -12 },
});
