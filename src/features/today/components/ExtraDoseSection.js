import { Section } from '../../../components/ui';
import { getDoseDate, isExtraDose } from '../../../domain/doseEvent';
import { DoseList } from '../../doses/DoseList';

export function ExtraDoseSection({ title = 'Extra doses', date, doseEvents, medicines }) {
  const extraDoses = doseEvents.filter((dose) => isExtraDose(dose) && getDoseDate(dose) === date);
  if (extraDoses.length === 0) {
    return null;
  }
  return (
    <Section title={title} icon="plus-circle">
      <DoseList doseEvents={extraDoses} medicines={medicines} />
    </Section>
  );
}
