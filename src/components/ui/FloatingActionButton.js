import { StyleSheet } from 'react-native';

import { useStyles, useTheme } from '../../contexts/ThemeContext';
import { IconButton } from './IconButton';
import { useToastInset } from './ToastHost';

export const FLOATING_BUTTON_SIZE = 56;

export function FloatingActionButton({ label, onPress }) {
  const { size, spacing } = useTheme();
  const styles = useStyles(createStyles);
  useToastInset(size.tabBar + spacing.lg + FLOATING_BUTTON_SIZE);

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
