import { useDispatch } from 'react-redux';

import { showToast, useDialog } from '../../components/ui';
import { useToday } from '../../contexts/ClockContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { useServices } from '../../contexts/ServicesContext';
import { describeDoseWarning, getWarningTitle } from '../../domain/doseWarnings';
import { formatMedicineName } from '../../domain/medicine';
import { preventNumberBreaks } from '../../domain/text';
import { describeDoseChanges, isNewlyTaken } from './describeDoseChanges';
import { dosesApi } from './doses.api';

const { endpoints } = dosesApi;

/**
 * The dose writes of the UI, with their confirmations, haptics and Undo toast. Each action resolves
 * with false when the write failed or was declined.
 *
 * It dispatches the endpoints directly: every dose row calls this hook, and mutation hooks would add
 * five store subscriptions per row.
 */
export function useDoseActions() {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const { requestChoice } = useDialog();
  const formatter = useFormatter();
  const today = useToday();

  function confirmWarnings({ medicine, warnings }) {
    const sentences = warnings.map(
      (warning) => `${describeDoseWarning(warning, formatter, today)}.`,
    );
    return requestChoice({
      icon: 'exclamation-triangle',
      tone: 'warning',
      title: getWarningTitle(warnings),
      message: `${preventNumberBreaks(formatMedicineName(medicine))}\n${sentences.join(' ')}`,
      choices: [{ label: 'Log it anyway', value: true, variant: 'warning' }],
    });
  }

  function reportChanges(changes, medicines) {
    if (changes.length === 0) {
      return;
    }
    if (changes.some(isNewlyTaken)) {
      haptics.playSuccess();
    }
    showToast(describeDoseChanges(changes, medicines, formatter, today), {
      onUndo: () => dispatch(endpoints.undoDoseChanges.initiate(changes)),
    });
  }

  async function writeDoses(endpoint, request, medicines, getRetryRequest = () => request) {
    const { data, error } = await dispatch(endpoint.initiate(request));
    if (error) {
      return false;
    }
    const changes = [...data.changes];
    for (const unconfirmedDose of data.unconfirmedDoses) {
      if (await confirmWarnings(unconfirmedDose)) {
        const retryRequest = { ...getRetryRequest(unconfirmedDose.doseEvent), isConfirmed: true };
        const retry = await dispatch(endpoint.initiate(retryRequest));
        if (retry.error) {
          return false;
        }
        changes.push(...retry.data.changes);
      }
    }
    reportChanges(changes, medicines);
    return changes.length > 0 || data.unconfirmedDoses.length === 0;
  }

  return {
    takeDoses: (doseEvents, medicines, { isOnTime } = {}) =>
      writeDoses(
        endpoints.markDosesTaken,
        { doseEventIds: doseEvents.map((dose) => dose.id), isOnTime },
        medicines,
        (dose) => ({ doseEventIds: [dose.id], isOnTime }),
      ),
    updateDose: (doseEvent, medicine, fields) =>
      writeDoses(endpoints.updateDoseEvent, { doseEventId: doseEvent.id, fields }, [medicine]),
    logExtraDose: (medicine, fields) =>
      writeDoses(endpoints.logExtraDose, { medicineId: medicine.id, fields }, [medicine]),
    deleteExtraDose: (doseEvent, medicine) =>
      writeDoses(endpoints.deleteExtraDose, { doseEventId: doseEvent.id }, [medicine]),
  };
}
