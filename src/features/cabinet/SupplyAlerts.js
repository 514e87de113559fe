import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { LinkButton, ListRow, RowGroup } from '../../components/ui';
import { useToday } from '../../contexts/ClockContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { getRemainingStock, listSupplyAlerts } from '../../domain/stock';
import { describeSupplyAlert } from './describeSupplyAlert';
import { useStockActions } from './useStockActions';

function SupplyAlertRow({ medicine, alert }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { refillStock } = useStockActions(medicine);
  const { tone, phrase } = describeSupplyAlert(alert);
  const rowProps = {
    tone,
    title: `${medicine.name} ${phrase}`,
    onPress: () => navigation.navigate('MedicineDetail', { medicineId: medicine.id }),
  };

  if (alert.type === 'expired' || alert.type === 'expiring') {
    return (
      <ListRow
        {...rowProps}
        icon="calendar-times"
        subtitle={formatter.formatLongDateWithYear(medicine.expiryDate)}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      icon="prescription-bottle-alt"
      subtitle={`${formatter.formatDoseAmount(getRemainingStock(medicine), medicine.doseUnit)} left`}
      trailing={null}
      action={
        <LinkButton label="Refill" aria-label={`Refill ${medicine.name}`} onPress={refillStock} />
      }
    />
  );
}

/** The card on Today that lists what is running out or expiring. */
export function SupplyAlerts({ medicines }) {
  const today = useToday();
  const items = useMemo(
    () =>
      medicines.flatMap((medicine) =>
        listSupplyAlerts(medicine, today).map((alert) => ({ medicine, alert })),
      ),
    [medicines, today],
  );

  if (items.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {items.map(({ medicine, alert }) => (
        <SupplyAlertRow key={`${medicine.id}-${alert.type}`} medicine={medicine} alert={alert} />
      ))}
    </RowGroup>
  );
}
