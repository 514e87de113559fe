import { ActivityIndicator, StyleSheet } from 'react-native';

import { useStyles, useTheme } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onBrand',
  secondary: 'text',
  tinted: 'onSummary',
  text: 'brand',
  warning: 'warning',
  danger: 'onBrand',
  dangerSecondary: 'danger',
};

/** `variant` is a key of LABEL_COLORS. */
export function Button({ label, icon, variant = 'primary', isBusy = false, style, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const labelColor = LABEL_COLORS[variant];
  const iconColor = variant === 'secondary' ? 'brand' : labelColor;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[iconColor]} />}
      {icon && !isBusy && <Icon name={icon} color={iconColor} />}
      <Text variant="bodyStrong" color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors, radius, size, spacing, tones }) => {
  const outlined = {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.separator,
  };
  return StyleSheet.create({
    button: {
      minHeight: size.control,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.button,
    },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colors.brand },
    secondary: outlined,
    tinted: { backgroundColor: colors.brandTint },
    text: { minHeight: size.touchTarget },
    warning: { backgroundColor: tones.warning.tint },
    danger: { backgroundColor: colors.danger },
    dangerSecondary: outlined,
  });
};
