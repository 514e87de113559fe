import { MedicineRow } from '../../../components/MedicineRow';
import { Badge, LabeledGroup, RowGroup, Section, Text } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import { groupBy } from '../../../domain/collections';
import { describeMedicineChange } from '../../../domain/import/describeMedicineChange';

const NEW_BADGE = { label: 'New', tone: 'brand' };
const UPDATED_BADGE = { label: 'Updated', tone: 'warning' };
const EMPHASIZED_TEXT = { variant: 'captionStrong' };
const MUTED_TEXT = { variant: 'caption', color: 'textMuted' };

function MedicineChangeRows({ changes }) {
  const formatter = useFormatter();
  const today = useToday();
  return (
    <RowGroup>
      {changes.map(({ previous, current }) => (
        <MedicineRow
          key={current.id}
          medicine={current}
          accessory={<Badge {...(previous ? UPDATED_BADGE : NEW_BADGE)} />}
        >
          {describeMedicineChange({ previous, current }, formatter, today).map((line) => (
            <Text key={line.text} {...(line.isEmphasized ? EMPHASIZED_TEXT : MUTED_TEXT)}>
              {line.text}
            </Text>
          ))}
        </MedicineRow>
      ))}
    </RowGroup>
  );
}

/** Groups the changes by profile when the export has more than one. */
export function MedicineChangeList({ changes, profiles }) {
  const changesByProfileId = groupBy(changes, (change) => change.current.profileId);
  return (
    <Section title="Medicines that change">
      {profiles.length === 1 ? (
        <MedicineChangeRows changes={changes} />
      ) : (
        profiles
          .filter(({ id }) => changesByProfileId.has(id))
          .map(({ id, name }) => (
            <LabeledGroup key={id} label={name}>
              <MedicineChangeRows changes={changesByProfileId.get(id)} />
            </LabeledGroup>
          ))
      )}
    </Section>
  );
}
