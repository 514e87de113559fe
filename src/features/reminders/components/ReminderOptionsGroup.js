import { LabeledGroup, RowGroup, SwitchRow } from '../../../components/ui';
import { FOLLOW_UP_MINUTES } from '../../../domain/reminderPlan';
import { useSettings, useUpdateSettingsMutation } from '../../../store/settings.api';

export function ReminderOptionsGroup() {
  const settings = useSettings();
  const [updateSettings] = useUpdateSettingsMutation();
  return (
    <LabeledGroup label="For everyone">
      <RowGroup>
        <SwitchRow
          icon="redo"
          title="Remind again"
          subtitle={`Once, after ${FOLLOW_UP_MINUTES} minutes, if a dose isn’t recorded`}
          value={settings.followUpRemindersOn}
          onChange={(followUpRemindersOn) => updateSettings({ followUpRemindersOn })}
        />
        <SwitchRow
          icon="eye"
          title="Show medicine details"
          subtitle="Puts names and amounts on the lock screen"
          value={settings.reminderDetailsOn}
          onChange={(reminderDetailsOn) => updateSettings({ reminderDetailsOn })}
        />
      </RowGroup>
    </LabeledGroup>
  );
}
