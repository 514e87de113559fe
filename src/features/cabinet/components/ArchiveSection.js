import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Text, Touchable } from '../../../components/ui';
import { useStyles } from '../../../contexts/ThemeContext';
import { MedicineList } from './MedicineList';

export function ArchiveSection({ medicines }) {
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Column>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text variant="overline" color="textMuted">
          Archived ({medicines.length})
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={12} />
      </Touchable>
      {isExpanded && <MedicineList medicines={medicines} />}
    </Column>
  );
}

const createStyles = ({ size, spacing }) =>
  StyleSheet.create({
    header: {
      minHeight: size.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.xs,
    },
  });
