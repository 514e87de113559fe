import { showToast } from '../../components/ui';
import { capitalizeText } from '../../domain/text';
import { useActiveProfile } from '../profiles/ActiveProfileContext';

/**
 * Returns the `onSubmit` and `deleteAction` props of the FormScreen for a reading or a diary entry.
 * `record` is undefined for a new one. `onClose` is called after a successful write.
 */
export function useRecordActions({
  record,
  noun,
  saveRecord,
  deleteRecord,
  restoreRecord,
  onClose,
}) {
  const profile = useActiveProfile();

  function confirmWrite(outcome, { previousRecord }) {
    showToast(`${capitalizeText(noun)} ${outcome}`, {
      onUndo: previousRecord && (() => restoreRecord(previousRecord)),
    });
  }

  async function handleSubmit(fields) {
    const { data, error } = await saveRecord({ id: record?.id, profileId: profile.id, fields });
    if (!error) {
      confirmWrite('saved', data);
      onClose();
    }
  }

  async function handleDelete() {
    const { data, error } = await deleteRecord(record.id);
    if (!error) {
      confirmWrite('deleted', data);
      onClose();
    }
  }

  return {
    onSubmit: handleSubmit,
    deleteAction: record && { label: `Delete ${noun}`, onPress: handleDelete },
  };
}
