import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Badge, ListRow } from '../../components/ui';
import { PermissionBadge } from './components/PermissionBadge';
import { selectReminderProblem, selectReminderStatus } from './reminders.slice';
import { useCoverageText } from './useCoverageText';

const PROBLEM_SUBTITLES = {
  denied: 'Reminders are off',
  notRequested: 'Reminders are off',
  syncFailed: 'Some aren’t set',
};

export function ReminderSettingsRow() {
  const navigation = useNavigation();
  const { permission } = useSelector(selectReminderStatus);
  const problem = useSelector(selectReminderProblem);
  const coverageText = useCoverageText();
  const mayBeLate = problem === 'inexact';

  return (
    <ListRow
      icon={problem && !mayBeLate ? 'bell-slash' : 'bell'}
      tone={problem ? 'warning' : 'brand'}
      title="Notifications"
      subtitle={PROBLEM_SUBTITLES[problem] ?? coverageText ?? 'No reminders set'}
      accessory={
        mayBeLate ? (
          <Badge label="May be late" tone="warning" />
        ) : (
          <PermissionBadge permission={permission} />
        )
      }
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
