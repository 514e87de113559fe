import { StyleSheet } from 'react-native';

import { Button, LabeledGroup, Row } from '../../../components/ui';
import { useNow } from '../../../contexts/ClockContext';
import { canReturnToPending, isExtraDose } from '../../../domain/doseEvent';
import { DOSE_STATUS_DISPLAY } from '../doseStatuses';

function listCorrectionStatuses(doseEvent, medicine, now) {
  const statuses = ['skipped'];
  if (doseEvent.scheduledAt <= now) {
    statuses.push('missed');
  }
  if (canReturnToPending(doseEvent, medicine, now)) {
    statuses.push('pending');
  }
  return statuses.filter((status) => status !== doseEvent.status);
}

function SecondaryActions({ doseEvent, medicine, onSetStatus, onDelete }) {
  const now = useNow();

  if (isExtraDose(doseEvent)) {
    return (
      <Button
        variant="dangerSecondary"
        icon="trash-alt"
        label="Delete this dose"
        onPress={onDelete}
      />
    );
  }
  const statuses = listCorrectionStatuses(doseEvent, medicine, now);
  if (doseEvent.status === 'pending') {
    return (
      <Button variant="secondary" label="Skip this dose" onPress={() => onSetStatus('skipped')} />
    );
  }
  if (statuses.length === 0) {
    return null;
  }
  return (
    <LabeledGroup label="Or change to">
      <Row isWrapping>
        {statuses.map((status) => (
          <Button
            key={status}
            variant="secondary"
            label={DOSE_STATUS_DISPLAY[status].label}
            aria-label={`Change to ${status}`}
            onPress={() => onSetStatus(status)}
            style={styles.statusButton}
          />
        ))}
      </Row>
    </LabeledGroup>
  );
}

export function DoseSheetActions(props) {
  const { doseEvent, onSetStatus } = props;
  return (
    <>
      <Button
        icon="check"
        label={doseEvent.status === 'taken' ? 'Save changes' : 'Mark as taken'}
        onPress={() => onSetStatus('taken')}
      />
      <SecondaryActions {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  statusButton: { flexGrow: 1, paddingHorizontal: 8 },
});
