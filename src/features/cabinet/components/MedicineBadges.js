import { StyleSheet } from 'react-native';

import { Badge, Row } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { isCourseFinished } from '../../../domain/medicine';
import { listSupplyAlerts } from '../../../domain/stock';
import { describeSupplyAlert } from '../describeSupplyAlert';

export function MedicineBadges({ medicine }) {
  const today = useToday();
  const badges = [
    medicine.paused && { label: 'Paused', tone: 'blue' },
    isCourseFinished(medicine, today) && { label: 'Course finished', tone: 'neutral' },
    ...listSupplyAlerts(medicine, today).map(describeSupplyAlert),
  ].filter(Boolean);

  if (badges.length === 0 || medicine.archived) {
    return null;
  }
  return (
    <Row gap="xs" isWrapping style={styles.badges}>
      {badges.map(({ label, tone }) => (
        <Badge key={label} label={label} tone={tone} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: { flexShrink: 1 },
});
