import { useState } from 'react';
import { TextInput as NativeTextInput, StyleSheet } from 'react-native';

import { useStyles, useTheme } from '../../contexts/ThemeContext';
import { MAX_FONT_SCALE } from './Text';

export function TextInput({ hasError, multiline, onBlur, style, ...props }) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createInputStyles);
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <NativeTextInput
      autoComplete="off"
      multiline={multiline}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.brand}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      style={[
        styles.box,
        styles.text,
        multiline && styles.multiline,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

/** Shared with the controls that look like a text input. */
export const createInputStyles = ({ colors, radius, size, spacing, typography }) =>
  StyleSheet.create({
    box: {
      minHeight: size.control,
      paddingHorizontal: 14,
      paddingVertical: spacing.md,
      borderRadius: radius.input,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    text: {
      ...typography.body,
      minWidth: 0,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { minHeight: 96, textAlignVertical: 'top' },
    focused: { borderColor: colors.brand, outlineColor: colors.brand, outlineWidth: 1 },
    invalid: { borderColor: colors.danger, outlineColor: colors.danger, outlineWidth: 1 },
  });
