import { StyleSheet } from 'react-native';

import { useStyles } from '../../contexts/ThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A short text action at the end of a row or a section header. */
export function LinkButton({ label, color = 'brand', style, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ size, spacing }) =>
  StyleSheet.create({
    button: {
      minWidth: size.touchTarget,
      minHeight: size.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
    },
  });
