import { MedicineRow } from '../../../components/MedicineRow';
import { Badge, LabeledGroup, RowGroup, Sheet } from '../../../components/ui';
import { isAsNeeded } from '../../../domain/medicine';
import { useActiveProfile } from '../../profiles/ActiveProfileContext';

export function MedicinePickerSheet({ medicines, onSelect, onClose }) {
  const profile = useActiveProfile();
  const groups = [
    { label: 'As needed', members: medicines.filter(isAsNeeded) },
    { label: 'Scheduled', members: medicines.filter((medicine) => !isAsNeeded(medicine)) },
  ].filter(({ members }) => members.length > 0);

  return (
    <Sheet title="Log extra dose" subtitle={`What did ${profile.name} take?`} onClose={onClose}>
      {groups.map(({ label, members }) => (
        <LabeledGroup key={label} label={label}>
          <RowGroup>
            {members.map((medicine) => (
              <MedicineRow
                key={medicine.id}
                medicine={medicine}
                accessory={medicine.paused && <Badge label="Paused" />}
                onPress={() => onSelect(medicine)}
              />
            ))}
          </RowGroup>
        </LabeledGroup>
      ))}
    </Sheet>
  );
}
