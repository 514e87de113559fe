import { Banner } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import { describePrescription } from '../../../domain/import/describeMedicineChange';
import { formatMedicineName } from '../../../domain/medicine';
import { preventNumberBreaks } from '../../../domain/text';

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
  const listPhrases = (medicine) => [
    formatMedicineName(medicine),
    ...describePrescription(medicine, formatter, today),
  ];
  const listDifferences = (label, medicine, otherMedicine) =>
    listPhrases(medicine)
      .filter((phrase) => !listPhrases(otherMedicine).includes(phrase))
      .map((phrase) => `${label}: ${preventNumberBreaks(phrase)}`);

  const lines = [
    ...listDifferences('This phone', stored, imported),
    ...listDifferences('The export', imported, stored),
  ];
  if (lines.length === 0) {
    return null;
  }
  return (
    <Banner
      icon="not-equal"
      title={`${stored.name} is different in this export`}
      message={[
        'This phone’s version was edited later, so it is kept. Check that it is right.',
        ...lines,
      ].join('\n\n')}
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
