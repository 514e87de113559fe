import { RowGroup } from '../../components/ui';
import { indexById, sortBy } from '../../domain/collections';
import { getDoseLocalDateTime } from '../../domain/doseEvent';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { DoseRow } from './components/DoseRow';

/** A card of dose rows, by time and then in the order of `medicines`. Each opens its own sheet. */
export function DoseList({ doseEvents, medicines, showsScheduledTime = true, isHighlighted }) {
  const hasIcons = !useIsNarrowLayout();
  const medicinesById = indexById(medicines);
  const dosesInMedicineOrder = medicines.flatMap(({ id }) =>
    doseEvents.filter((dose) => dose.medicineId === id),
  );

  return (
    <RowGroup hasIcons={hasIcons} isHighlighted={isHighlighted}>
      {sortBy(dosesInMedicineOrder, getDoseLocalDateTime).map((doseEvent) => (
        <DoseRow
          key={doseEvent.id}
          doseEvent={doseEvent}
          medicine={medicinesById.get(doseEvent.medicineId)}
          hasIcon={hasIcons}
          showsScheduledTime={showsScheduledTime}
        />
      ))}
    </RowGroup>
  );
}
