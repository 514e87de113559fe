import { StyleSheet } from 'react-native';

import { useStyles } from '../../contexts/ThemeContext';
import { IconButton } from './IconButton';

export const FLOATING_BUTTON_SIZE = 56;

export function FloatingActionButton({ label, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <IconButton
      icon="plus"
      iconSize={20}
      color="onBrand"
      label={label}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const createStyles = ({ colors, radius, shadows, spacing }) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: spacing.lg,
      bottom: spacing.lg,
      width: FLOATING_BUTTON_SIZE,
      height: FLOATING_BUTTON_SIZE,
      borderRadius: radius.card,
      backgroundColor: colors.brand,
      boxShadow: shadows.raised,
    },
  });
