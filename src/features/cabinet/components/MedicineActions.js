import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card, IconSquare, showToast, Text, Touchable, useDialog } from '../../../components/ui';
import { useStyles } from '../../../contexts/ThemeContext';
import { formatCount } from '../../../domain/text';
import { useDeleteMedicineMutation, useLazyCountMedicineDoseEventsQuery } from '../cabinet.api';
import { useMedicineState } from '../useMedicineState';
import { useStockActions } from '../useStockActions';

function useMedicineDeletion(medicine) {
  const navigation = useNavigation();
  const { requestConfirmation } = useDialog();
  const [countDoseEvents] = useLazyCountMedicineDoseEventsQuery();
  const [deleteMedicine] = useDeleteMedicineMutation();

  function confirmDeletion(doseEventCount) {
    const alternative = medicine.archived ? '' : ' To keep the history, archive it instead.';
    return requestConfirmation({
      icon: 'trash-alt',
      title: `Delete ${medicine.name}?`,
      message: `${formatCount(doseEventCount, 'dose record')} will be removed, with its schedule and photos. This can’t be undone.${alternative}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
  }

  return async function handleDelete() {
    const { data: doseEventCount, isSuccess } = await countDoseEvents(medicine.id);
    if (!isSuccess || !(await confirmDeletion(doseEventCount))) {
      return;
    }
    const { error } = await deleteMedicine(medicine.id);
    if (!error) {
      showToast(`${medicine.name} deleted`);
      navigation.goBack();
    }
  };
}

function ActionButton({ icon, tone, label, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.action}>
      <IconSquare icon={icon} tone={tone} style={styles.circle} />
      <Text variant="smallStrong">{label}</Text>
    </Touchable>
  );
}

export function MedicineActions({ medicine }) {
  const styles = useStyles(createStyles);
  const { refillStock } = useStockActions(medicine);
  const { archiveMedicines, pauseMedicines, restoreMedicines, resumeMedicines } =
    useMedicineState();
  const handleDelete = useMedicineDeletion(medicine);

  return (
    <Card style={styles.card}>
      {medicine.archived ? (
        <ActionButton icon="undo" label="Restore" onPress={() => restoreMedicines([medicine])} />
      ) : (
        <>
          <ActionButton icon="plus" label="Refill" onPress={refillStock} />
          {medicine.paused ? (
            <ActionButton icon="play" label="Resume" onPress={() => resumeMedicines([medicine])} />
          ) : (
            <ActionButton icon="pause" label="Pause" onPress={() => pauseMedicines([medicine])} />
          )}
          <ActionButton
            icon="archive"
            label="Archive"
            onPress={() => archiveMedicines([medicine])}
          />
        </>
      )}
      <ActionButton icon="trash-alt" tone="danger" label="Delete" onPress={handleDelete} />
    </Card>
  );
}

const createStyles = ({ radius, spacing }) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 0,
      paddingHorizontal: spacing.sm,
    },
    action: { flexGrow: 1, minWidth: '20%', alignItems: 'center', gap: 6 },
    circle: { width: 48, height: 48, borderRadius: radius.full },
  });
