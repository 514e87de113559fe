import { StyleSheet } from 'react-native';

import { MedicineIcon } from '../../../components/MedicineIcon';
import { Column, Text } from '../../../components/ui';
import { capitalizeText } from '../../../domain/text';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { MedicineBadges } from './MedicineBadges';

// A longer name does not fit beside the icon at the larger size.
const MAX_SHORT_NAME_LENGTH = 12;

export function MedicineHeader({ medicine }) {
  const { name, strength, form, usage } = medicine;
  const description = [strength, form !== 'other' && form].filter(Boolean).join(' ');
  const details = [strength ? description : capitalizeText(description), usage].filter(Boolean);

  const isNarrowLayout = useIsNarrowLayout();
  const isShortName = name.length <= MAX_SHORT_NAME_LENGTH && !isNarrowLayout;

  return (
    <Column gap="lg" style={!isNarrowLayout && styles.row}>
      <MedicineIcon medicine={medicine} size={isNarrowLayout ? 64 : 84} />
      <Column isFlexible={!isNarrowLayout} gap="xs" style={styles.text}>
        <Text role="heading" variant={isShortName ? 'pageTitle' : 'title'}>
          {name}
        </Text>
        {details.length > 0 && <Text color="textMuted">{details.join('\n')}</Text>}
        <MedicineBadges medicine={medicine} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  text: { justifyContent: 'center' },
});
