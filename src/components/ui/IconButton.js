import { StyleSheet } from 'react-native';

import { useStyles } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant` is undefined (no background), 'outlined' or 'tinted'. */
export function IconButton({ icon, label, color, iconSize = 18, variant, style, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const createStyles = ({ colors, radius, size }) =>
  StyleSheet.create({
    button: {
      minWidth: size.touchTarget,
      minHeight: size.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.input,
    },
    outlined: { borderWidth: 1, borderColor: colors.separator },
    tinted: { backgroundColor: colors.brandTint },
  });
