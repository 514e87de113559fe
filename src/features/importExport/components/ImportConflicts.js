import { Banner } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import { describePrescription } from '../../../domain/import/describeMedicineChange';
import { formatMedicineName } from '../../../domain/medicine';

function DoseConflictBanner({ medicineName, stored, imported }) {
  const formatter = useFormatter();
  const today = useToday();
  const describeTime = (dose) => formatter.formatRelativeDateTime(dose.takenLocalDateTime, today);

  return (
    <Banner
      icon="exclamation-triangle"
      title={`Was ${medicineName} taken twice?`}
      message={`The same dose is marked as taken ${describeTime(stored)} on this phone, and ${describeTime(imported)} in the export. Only one record is kept.`}
    />
  );
}

function KeptMedicineBanner({ stored, imported }) {
  const formatter = useFormatter();
  const today = useToday();
  const describeVersion = (medicine) =>
    `${formatMedicineName(medicine)}, ${describePrescription(medicine, formatter, today).join('; ')}`;

  if (describeVersion(stored) === describeVersion(imported)) {
    return null;
  }
  return (
    <Banner
      icon="not-equal"
      title={`${stored.name} is different in this export`}
      message={`The export has ${describeVersion(imported)}. This phone’s was edited later and is kept: ${describeVersion(stored)}. Check that it is right.`}
    />
  );
}

/** Takes the result of findImportConflicts. */
export function ImportConflicts({ doseConflicts, keptMedicines }) {
  return (
    <>
      {doseConflicts.map((conflict) => (
        <DoseConflictBanner key={conflict.stored.id} {...conflict} />
      ))}
      {keptMedicines.map((versions) => (
        <KeptMedicineBanner key={versions.stored.id} {...versions} />
      ))}
    </>
  );
}
