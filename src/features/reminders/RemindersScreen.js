import { useDispatch, useSelector } from 'react-redux';

import {
  Button,
  ScrollContent,
  showErrorToast,
  showToast,
  StackScreen,
  Text,
} from '../../components/ui';
import { TEST_DELAY_SECONDS } from '../../domain/reminderNotifications';
import { ReminderOptionsGroup } from './components/ReminderOptionsGroup';
import { ReminderSummary } from './components/ReminderSummary';
import { SystemSettingsGroup } from './components/SystemSettingsGroup';
import { ReminderPermissionBanner } from './ReminderPermissionBanner';
import { selectReminderProblem, selectReminderStatus } from './reminders.slice';
import { syncReminders } from './reminderSync';

export function RemindersScreen() {
  const dispatch = useDispatch();
  const { permission, androidSettings, nextTrigger } = useSelector(selectReminderStatus);
  const problem = useSelector(selectReminderProblem);

  async function sendTestReminder() {
    const isSuccessful = await dispatch(syncReminders({ includesTest: true }));
    if (isSuccessful) {
      showToast(`A test reminder should arrive in ${TEST_DELAY_SECONDS} seconds`);
    } else {
      showErrorToast('Couldn’t set a test reminder.');
    }
  }

  return (
    <StackScreen title="Reminders">
      <ScrollContent>
        {problem ? <ReminderPermissionBanner /> : <ReminderSummary nextTrigger={nextTrigger} />}
        <SystemSettingsGroup permission={permission} androidSettings={androidSettings} />
        <ReminderOptionsGroup />
        {permission === 'allowed' && (
          <Button
            variant="secondary"
            icon="paper-plane"
            label="Send a test reminder"
            onPress={sendTestReminder}
          />
        )}
        {!problem && nextTrigger && (
          <Text variant="caption" color="textMuted">
            A phone holds a limited number of reminders. Yarrow sets more each time you open it or
            answer one, and tells you if they run out.
          </Text>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
