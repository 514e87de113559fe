import { showToast } from '../../components/ui';
import { capitalizeText } from '../../domain/text';
import { healthApi } from './health.api';

const { endpoints } = healthApi;

const RECORD_KINDS = {
  vitalReading: {
    noun: 'reading',
    saveEndpoint: endpoints.saveVitalReading,
    deleteEndpoint: endpoints.deleteVitalReading,
    restoreEndpoint: endpoints.restoreVitalReading,
  },
  symptomEntry: {
    noun: 'diary entry',
    saveEndpoint: endpoints.saveSymptomEntry,
    deleteEndpoint: endpoints.deleteSymptomEntry,
    restoreEndpoint: endpoints.restoreSymptomEntry,
  },
};

/**
 * Returns the `onSubmit` and `deleteAction` props of the FormScreen for a reading or a diary entry.
 * `record` is undefined for a new one. `onClose` is called after a successful write.
 */
export function useRecordActions(kind, { record, profileId, onClose }) {
  const { noun, saveEndpoint, deleteEndpoint, restoreEndpoint } = RECORD_KINDS[kind];
  const [saveRecord] = saveEndpoint.useMutation();
  const [deleteRecord] = deleteEndpoint.useMutation();
  const [restoreRecord] = restoreEndpoint.useMutation();

  function confirmWrite(outcome, { previousRecord }) {
    showToast(`${capitalizeText(noun)} ${outcome}`, {
      onUndo: previousRecord && (() => restoreRecord(previousRecord)),
    });
  }

  async function handleSubmit(fields) {
    const { data, error } = await saveRecord({ id: record?.id, profileId, fields });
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
