import { useState } from 'react';

import { MedicineRow } from '../../../components/MedicineRow';
import { Button, RowGroup, Section } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { isAsNeeded, isCourseFinished, isMedicineActive } from '../../../domain/medicine';
import { ExtraDoseSheet } from '../../doses/ExtraDoseSheet';
import { RecentUseLines } from '../../doses/RecentUseLines';
import { ExtraDoseSection } from './ExtraDoseSection';
import { MedicinePickerSheet } from './MedicinePickerSheet';

/** Today's as-needed medicines and extra doses, and the sheets that log one. */
export function UnscheduledDosing({ medicines, doseEvents }) {
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [selectedMedicineId, setSelectedMedicineId] = useState(null);

  const loggableMedicines = medicines.filter((medicine) => !medicine.archived);
  const asNeededMedicines = medicines.filter(
    (medicine) =>
      isAsNeeded(medicine) && isMedicineActive(medicine) && !isCourseFinished(medicine, today),
  );
  const selectedMedicine = medicines.find(({ id }) => id === selectedMedicineId);

  function selectMedicine(medicine) {
    setIsPickerOpen(false);
    setSelectedMedicineId(medicine.id);
  }

  function startExtraDose() {
    if (loggableMedicines.length === 1) {
      selectMedicine(loggableMedicines[0]);
    } else {
      setIsPickerOpen(true);
    }
  }

  return (
    <>
      {asNeededMedicines.length > 0 && (
        <Section title="As needed" icon="hand-holding-medical">
          <RowGroup>
            {asNeededMedicines.map((medicine) => (
              <MedicineRow
                key={medicine.id}
                medicine={medicine}
                accessibilityHint="Logs a dose"
                onPress={() => selectMedicine(medicine)}
              >
                <RecentUseLines medicine={medicine} doseEvents={doseEvents} />
              </MedicineRow>
            ))}
          </RowGroup>
        </Section>
      )}
      <ExtraDoseSection date={today} doseEvents={doseEvents} medicines={medicines} />
      {loggableMedicines.length > 0 && (
        <Button variant="secondary" icon="plus" label="Log extra dose" onPress={startExtraDose} />
      )}
      {isPickerOpen && (
        <MedicinePickerSheet
          medicines={loggableMedicines}
          onSelect={selectMedicine}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {selectedMedicine && (
        <ExtraDoseSheet
          medicine={selectedMedicine}
          doseEvents={doseEvents}
          onClose={() => setSelectedMedicineId(null)}
        />
      )}
    </>
  );
}
