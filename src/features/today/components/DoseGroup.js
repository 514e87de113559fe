import { Section } from '../../../components/ui';
import { DoseList } from '../../doses/DoseList';
import { useDoseActions } from '../../doses/useDoseActions';

/** `dueDoses` may include doses of other groups. A past day's action corrects its missed doses. */
export function DoseGroup({
  title,
  icon,
  doseEvents,
  dueDoses,
  medicines,
  isPastDay,
  showsScheduledTime = false,
}) {
  const { takeDoses } = useDoseActions();
  const groupDueDoses = doseEvents.filter((dose) => dueDoses.includes(dose));
  const actionDoses = isPastDay
    ? doseEvents.filter((dose) => dose.status === 'missed')
    : groupDueDoses;
  const action = {
    label: isPastDay ? 'Mark all taken' : 'Take all',
    accessibilityHint: `Marks ${actionDoses.length} doses as taken`,
    onPress: () => takeDoses(actionDoses, medicines, { isOnTime: isPastDay }),
  };

  return (
    <Section title={title} icon={icon} action={actionDoses.length > 1 && action}>
      <DoseList
        doseEvents={doseEvents}
        medicines={medicines}
        showsScheduledTime={showsScheduledTime}
        isHighlighted={groupDueDoses.length > 0}
      />
    </Section>
  );
}
