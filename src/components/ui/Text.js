import { Text as NativeText, StyleSheet } from 'react-native';

import { useStyles, useTheme } from '../../contexts/ThemeContext';

export const MAX_FONT_SCALE = 2;
const COMPACT_MAX_FONT_SCALE = 1.15;

/**
 * `variant` is a key of theme.typography and `color` a key of theme.colors. `isCompact` limits
 * font scaling, for text inside a shape of fixed size such as a ring or a tab.
 */
export function Text({ variant = 'body', color = 'text', align, isCompact, style, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE}
      testID={isCompact ? 'compact-text' : undefined}
      style={[styles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

const createStyles = (theme) => StyleSheet.create(theme.typography);
