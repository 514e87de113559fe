import { useState } from 'react';

import { Button } from '../../../components/ui';
import { ExtraDoseSheet } from '../../doses/ExtraDoseSheet';
import { MedicinePickerSheet } from './MedicinePickerSheet';

export function LogExtraDoseButton({ medicines, doseEvents }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [selectedMedicineId, setSelectedMedicineId] = useState(null);
  const selectedMedicine = medicines.find(({ id }) => id === selectedMedicineId);

  function selectMedicine(medicine) {
    setIsPickerOpen(false);
    setSelectedMedicineId(medicine.id);
  }

  function startExtraDose() {
    if (medicines.length === 1) {
      selectMedicine(medicines[0]);
    } else {
      setIsPickerOpen(true);
    }
  }

  return (
    <>
      <Button variant="secondary" icon="plus" label="Log extra dose" onPress={startExtraDose} />
      {isPickerOpen && (
        <MedicinePickerSheet
          medicines={medicines}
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
