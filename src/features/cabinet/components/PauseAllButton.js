import { Button, useDialog } from '../../../components/ui';
import { isMedicineActive } from '../../../domain/medicine';
import { useActiveProfile } from '../../profiles/ActiveProfileContext';
import { useMedicineState } from '../useMedicineState';

export function PauseAllButton({ medicines }) {
  const profile = useActiveProfile();
  const { requestConfirmation } = useDialog();
  const { pauseMedicines } = useMedicineState();
  const activeMedicines = medicines.filter(isMedicineActive);

  async function pauseAll() {
    const isConfirmed = await requestConfirmation({
      icon: 'pause',
      tone: 'blue',
      title: `Pause ${profile.name}’s ${activeMedicines.length} medicines?`,
      message:
        'For a hospital stay, for example. Doses and reminders stop, and nothing counts as missed, until you resume.',
      confirmLabel: 'Pause all',
    });
    if (isConfirmed) {
      await pauseMedicines(activeMedicines);
    }
  }

  return (
    activeMedicines.length > 1 && (
      <Button variant="text" icon="pause-circle" label="Pause all medicines" onPress={pauseAll} />
    )
  );
}
