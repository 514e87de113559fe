import { MedicineIcon } from './MedicineIcon';
import { MedicineName } from './MedicineName';
import { ListRow } from './ui';

/** A ListRow that starts with the medicine's icon, name and strength. */
export function MedicineRow({ medicine, strength = medicine.strength, hasIcon = true, ...props }) {
  return (
    <ListRow
      leading={hasIcon && <MedicineIcon medicine={medicine} />}
      title={<MedicineName name={medicine.name} strength={strength} />}
      {...props}
    />
  );
}
