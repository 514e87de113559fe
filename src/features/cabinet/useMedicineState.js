import { showToast } from '../../components/ui';
import { formatCount } from '../../domain/text';
import { useSetMedicinesStateMutation, useUndoMedicinesStateMutation } from './cabinet.api';

/** Each action takes an array of medicines and confirms the change with an Undo toast. */
export function useMedicineState() {
  const [setMedicinesState] = useSetMedicinesStateMutation();
  const [undoMedicinesState] = useUndoMedicinesStateMutation();

  async function changeState(medicines, state, outcomeText) {
    const medicineIds = medicines.map((medicine) => medicine.id);
    const { data, error } = await setMedicinesState({ medicineIds, state });
    if (!error) {
      const subject =
        medicines.length === 1 ? medicines[0].name : formatCount(medicines.length, 'medicine');
      showToast(`${subject} ${outcomeText}`, { onUndo: () => undoMedicinesState(data) });
    }
  }

  return {
    pauseMedicines: (medicines) => changeState(medicines, { paused: true }, 'paused'),
    resumeMedicines: (medicines) => changeState(medicines, { paused: false }, 'resumed'),
    archiveMedicines: (medicines) =>
      changeState(medicines, { archived: true, paused: false }, 'archived'),
    restoreMedicines: (medicines) => changeState(medicines, { archived: false }, 'restored'),
  };
}
