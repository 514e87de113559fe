import { Badge, LabeledGroup, ListRow, RowGroup } from '../../../components/ui';
import { useReminderPermissionRequest } from '../useReminderPermissionRequest';
import { useSystemSettingsLink } from '../useSystemSettingsLink';
import { PermissionBadge } from './PermissionBadge';

const EXACT_ALARM_ROWS = {
  allowed: { subtitle: 'On the minute', accessory: <Badge label="Allowed" tone="brand" /> },
  blocked: {
    tone: 'warning',
    subtitle: 'Reminders may be late',
    accessory: <Badge label="Off" tone="warning" />,
  },
};

const BATTERY_ROWS = {
  unrestricted: { subtitle: 'Off for Yarrow, as recommended' },
  optimized: {
    tone: 'warning',
    subtitle: 'On, and may hold back reminders. Turn it off for Yarrow.',
  },
};

/** The phone's own settings that decide whether and when a reminder arrives. */
export function SystemSettingsGroup({ permission, androidSettings }) {
  const openSystemSettings = useSystemSettingsLink();
  const requestPermission = useReminderPermissionRequest();
  const isAllowed = permission === 'allowed';

  return (
    <LabeledGroup label="This phone">
      <RowGroup>
        <ListRow
          icon={isAllowed ? 'bell' : 'bell-slash'}
          tone={isAllowed ? 'brand' : 'warning'}
          title="Notifications"
          accessory={<PermissionBadge permission={permission} />}
          onPress={() =>
            permission === 'notRequested'
              ? requestPermission()
              : openSystemSettings('notifications')
          }
        />
        {androidSettings && (
          <ListRow
            icon="stopwatch"
            title="Exact alarms"
            {...EXACT_ALARM_ROWS[androidSettings.areExactAlarmsAllowed ? 'allowed' : 'blocked']}
            onPress={() => openSystemSettings('alarms')}
          />
        )}
        {androidSettings && (
          <ListRow
            icon="battery-half"
            title="Battery optimisation"
            {...BATTERY_ROWS[androidSettings.isBatteryOptimized ? 'optimized' : 'unrestricted']}
            onPress={() => openSystemSettings('battery')}
          />
        )}
      </RowGroup>
    </LabeledGroup>
  );
}
