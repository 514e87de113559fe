import { ListRow, showToast, useDialog } from '../../../components/ui';
import { useFormatter } from '../../../contexts/FormatterContext';
import { toLocalDate } from '../../../domain/time';
import { useSettings } from '../../../store/settings.api';
import { useEraseAllDataMutation } from '../erase.api';

export function EraseRow() {
  const formatter = useFormatter();
  const { lastFullExportAt } = useSettings();
  const { requestTypedConfirmation } = useDialog();
  const [eraseAllData, { isLoading }] = useEraseAllDataMutation();

  async function handleErase() {
    const exportStatus = lastFullExportAt
      ? `All profiles were last exported on ${formatter.formatLongDateWithYear(toLocalDate(lastFullExportAt))}.`
      : 'You have never exported all profiles.';
    const isConfirmed = await requestTypedConfirmation({
      title: 'Erase all data?',
      message: `Every profile, record, photo and reminder on this phone will be removed.\n\n${exportStatus} Photos can’t be restored from an export.`,
      expectedText: 'erase',
      confirmLabel: 'Erase',
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await eraseAllData();
    if (!error) {
      showToast('All data erased');
    }
  }

  return (
    <ListRow
      icon="trash-alt"
      tone="danger"
      title="Erase all data"
      titleColor="danger"
      subtitle={isLoading && 'Erasing…'}
      onPress={handleErase}
    />
  );
}
