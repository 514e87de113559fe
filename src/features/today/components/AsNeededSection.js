import { useState } from 'react';

import { MedicineRow } from '../../../components/MedicineRow';
import { RowGroup, Section } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { isAsNeeded, isCourseFinished, isMedicineActive } from '../../../domain/medicine';
import { ExtraDoseSheet } from '../../doses/ExtraDoseSheet';
import { RecentUseLines } from '../../doses/RecentUseLines';

function AsNeededRow({ medicine, doseEvents }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MedicineRow
        medicine={medicine}
        accessibilityHint="Logs a dose"
        onPress={() => setIsSheetOpen(true)}
      >
        <RecentUseLines medicine={medicine} doseEvents={doseEvents} />
      </MedicineRow>
      {isSheetOpen && (
        <ExtraDoseSheet
          medicine={medicine}
          doseEvents={doseEvents}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function AsNeededSection({ medicines, doseEvents }) {
  const today = useToday();
  const asNeededMedicines = medicines.filter(
    (medicine) =>
      isAsNeeded(medicine) && isMedicineActive(medicine) && !isCourseFinished(medicine, today),
  );

  if (asNeededMedicines.length === 0) {
    return null;
  }
  return (
    <Section title="As needed" icon="hand-holding-medical">
      <RowGroup>
        {asNeededMedicines.map((medicine) => (
          <AsNeededRow key={medicine.id} medicine={medicine} doseEvents={doseEvents} />
        ))}
      </RowGroup>
    </Section>
  );
}
