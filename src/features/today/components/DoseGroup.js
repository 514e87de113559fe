import { Section } from '../../../components/ui';
import { DoseList } from '../../doses/DoseList';
import { useDoseActions } from '../../doses/useDoseActions';

/** `dueDoses` may include doses of other groups. "Take all" takes this group's share of them. */
export function DoseGroup({
  title,
  icon,
  doseEvents,
  dueDoses,
  medicines,
  showsScheduledTime = false,
}) {
  const { takeDoses } = useDoseActions();
  const groupDueDoses = doseEvents.filter((dose) => dueDoses.includes(dose));
  const takeAllAction = {
    label: 'Take all',
    accessibilityHint: `Marks ${groupDueDoses.length} doses as taken`,
    onPress: () => takeDoses(groupDueDoses, medicines),
  };

  return (
    <Section title={title} icon={icon} action={groupDueDoses.length > 1 && takeAllAction}>
      <DoseList
        doseEvents={doseEvents}
        medicines={medicines}
        showsScheduledTime={showsScheduledTime}
        isHighlighted={groupDueDoses.length > 0}
      />
    </Section>
  );
}
