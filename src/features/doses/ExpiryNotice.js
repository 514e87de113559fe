import { Text } from '../../components/ui';
import { useToday } from '../../contexts/ClockContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { isExpired } from '../../domain/medicine';

export function ExpiryNotice({ medicine }) {
  const formatter = useFormatter();
  const today = useToday();
  if (!isExpired(medicine, today)) {
    return null;
  }
  return (
    <Text variant="captionStrong" color="danger">
      Expired on {formatter.formatDate(medicine.expiryDate, today)}
    </Text>
  );
}
