import { StyleSheet } from 'react-native';

import { useStyles } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An outlined option. `role` is 'radio' or 'checkbox'; `icon` is shown above the label. */
export function Chip({ label, icon, isSelected, role = 'radio', style, ...props }) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onSummary' : 'textMuted';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant={icon ? 'smallStrong' : 'captionStrong'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors, radius, size, spacing }) =>
  StyleSheet.create({
    chip: {
      minWidth: size.touchTarget,
      maxWidth: '100%',
      minHeight: size.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: radius.input,
      borderWidth: 1,
      borderColor: colors.separator,
      backgroundColor: colors.surface,
    },
    selected: {
      borderColor: colors.brand,
      backgroundColor: colors.brandTint,
      boxShadow: `inset 0 0 0 1px ${colors.brand}`,
    },
  });
