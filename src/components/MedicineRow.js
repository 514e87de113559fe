import { MedicineIcon } from './MedicineIcon';
import { MedicineName } from './MedicineName';
import { ListRow } from './ui';

/** A ListRow that starts with the medicine's icon, name and strength. */
export function MedicineRow({ medicine, strength = medicine.strength, ...props }) {
  return (
    <ListRow
      leading={<MedicineIcon medicine={medicine} />}
      title={<MedicineName name={medicine.name} strength={strength} />}
      {...props}
    />
  );
}
