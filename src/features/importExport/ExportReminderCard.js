import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../components/ui';
import { getCurrentInstant, useToday } from '../../contexts/ClockContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { isExportReminderDue } from '../../domain/exportReminder';
import { toLocalDate } from '../../domain/time';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { useSettings, useUpdateSettingsMutation } from '../../store/settings.api';
import { useGetFirstRecordInstantQuery } from './importExport.api';

/** Renders nothing until records have gone 30 days without an export. */
export function ExportReminderCard() {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const { lastExportAt, exportCardDismissedAt } = useSettings();
  const { data: firstRecordAt } = useFocusedQuery(useGetFirstRecordInstantQuery);
  const [updateSettings] = useUpdateSettingsMutation();

  if (!isExportReminderDue({ firstRecordAt, lastExportAt, exportCardDismissedAt }, today)) {
    return null;
  }
  const message = lastExportAt
    ? `Your last export was on ${formatter.formatDate(toLocalDate(lastExportAt), today)}. Newer records are only on this phone.`
    : 'Yarrow keeps them only on this phone. An export is your copy if it’s lost.';
  return (
    <Banner
      tone="blue"
      icon="file-export"
      title="Back up your records"
      message={message}
      action={{
        label: 'Back up now',
        onPress: () => navigation.navigate('Export', { scope: 'all' }),
      }}
      onDismiss={() => updateSettings({ exportCardDismissedAt: getCurrentInstant() })}
    />
  );
}
