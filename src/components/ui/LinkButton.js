import { StyleSheet } from 'react-native';

import { useStyles } from '../../contexts/ThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A short text action at the end of a row, or of a heading with `isInHeader`. */
export function LinkButton({ label, color = 'brand', isInHeader, style, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isInHeader && styles.inHeader, style]}
      {...props}
    >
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
      paddingHorizontal: spacing.md,
    },
    // The touch target extends into the gaps around the heading.
    inHeader: { margin: -spacing.md, marginLeft: 0 },
  });
