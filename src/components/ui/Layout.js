import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';

/** `gap` is a key of theme.spacing. `isFlexible` fills the remaining space of a parent Row. */
export function Column({ gap, isFlexible, style, ...props }) {
  const { spacing } = useTheme();
  return <View style={[{ gap: spacing[gap] }, isFlexible && styles.flexible, style]} {...props} />;
}

/** Centres its children vertically. `isSpread` pushes the first and last child to the edges. */
export function Row({ gap = 'sm', isWrapping, isSpread, style, ...props }) {
  return (
    <Column
      gap={gap}
      style={[styles.row, isWrapping && styles.wrapping, isSpread && styles.spread, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
