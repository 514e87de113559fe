import { StyleSheet } from 'react-native';

import { useStyles } from '../../contexts/ThemeContext';
import { Card } from './Card';
import { IconSquare } from './IconSquare';
import { Column } from './Layout';
import { Text } from './Text';

/** One figure with its label. Two share a wrapping Row. */
export function StatTile({ icon, tone, label, value, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <Card accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile} {...props}>
      <IconSquare icon={icon} tone={tone} size={40} />
      <Column style={styles.text}>
        <Text variant="overline" color="textMuted">
          {label}
        </Text>
        <Text variant="title">{value}</Text>
      </Column>
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      minWidth: '47%',
      maxWidth: '100%',
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.md,
    },
    text: { flexShrink: 1 },
  });
