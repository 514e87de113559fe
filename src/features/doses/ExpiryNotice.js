import { Text } from '../../components/ui';
import { useToday } from '../../contexts/ClockContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { isExpired } from '../../domain/medicine';

/** Null unless the medicine has expired. */
export function describeExpiry(medicine, formatter, today) {
  return isExpired(medicine, today)
    ? `Expired on ${formatter.formatDate(medicine.expiryDate, today)}`
    : null;
}

export function ExpiryNotice({ medicine }) {
  const expiryText = describeExpiry(medicine, useFormatter(), useToday());
  return (
    expiryText && (
      <Text variant="captionStrong" color="danger">
        {expiryText}
      </Text>
    )
  );
}
