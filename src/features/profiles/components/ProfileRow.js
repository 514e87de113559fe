import { StyleSheet } from 'react-native';

import { Badge, IconButton, ListRow, Row, RowGroup } from '../../../components/ui';
import { useNow, useToday } from '../../../contexts/ClockContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { countDoseStatuses } from '../../../domain/adherence';
import { getDoseDate, selectDueDoses } from '../../../domain/doseEvent';
import { ProfileAvatar } from './ProfileAvatar';

function describeDoseState(doseEvents, now, today) {
  const dueCount = selectDueDoses(doseEvents, now).length;
  const { scheduledCount, takenCount, missedCount, pendingCount } = countDoseStatuses(
    doseEvents.filter((dose) => getDoseDate(dose) === today),
  );

  const badges = [];
  if (dueCount > 0) {
    badges.push({ label: `${dueCount} due`, tone: 'warning' });
  }
  if (missedCount > 0) {
    badges.push({ label: `${missedCount} missed`, tone: 'danger' });
  }
  if (badges.length === 0 && scheduledCount > 0 && pendingCount === 0) {
    badges.push({ label: 'All done', tone: 'brand' });
  }
  const summary =
    scheduledCount > 0 ? `${takenCount} of ${scheduledCount} taken today` : 'No doses today';
  return { summary, badges };
}

// The blank summary keeps the row's height while the doses load.
const LOADING_STATE = { summary: ' ', badges: [] };

/** `doseEvents` are the profile's current doses, or undefined while they load. */
export function ProfileRow({ profile, doseEvents, isActive, onSelect, onEdit }) {
  const styles = useStyles(createStyles);
  const now = useNow();
  const today = useToday();
  const { summary, badges } = doseEvents
    ? describeDoseState(doseEvents, now, today)
    : LOADING_STATE;

  return (
    <RowGroup isHighlighted={isActive} style={isActive && styles.active}>
      <ListRow
        role="radio"
        aria-checked={isActive}
        leading={<ProfileAvatar profile={profile} />}
        title={profile.name}
        subtitle={summary}
        accessory={
          badges.length > 0 && (
            <Row gap="xs" isWrapping style={styles.badges}>
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </Row>
          )
        }
        trailing={null}
        onPress={onSelect}
        action={
          <IconButton icon="pen" iconSize={15} label={`Edit ${profile.name}`} onPress={onEdit} />
        }
      />
    </RowGroup>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    active: { backgroundColor: colors.brandTint },
    badges: { flexShrink: 1 },
  });
