import { useEffect, useRef } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { FieldFrame, Row, useScrollToView } from '../ui';

/**
 * Binds any control to the form field `name`: `children({ value, onChange, onBlur, hasError })`.
 * A failed submit scrolls to the first invalid field and announces its error.
 */
export function FormField({ name, label, hint, isHalfWidth, style, children }) {
  const { getFieldState, trigger } = useFormContext();
  const { field, fieldState } = useController({ name });
  const { value, onChange, onBlur, ref: registerFocusTarget } = field;
  const scrollToView = useScrollToView();
  const isNarrowLayout = useIsNarrowLayout();
  const frameRef = useRef(null);

  useEffect(() => {
    registerFocusTarget({
      focus() {
        scrollToView(frameRef.current);
        AccessibilityInfo.announceForAccessibility(getFieldState(name).error?.message ?? '');
      },
    });
  }, [registerFocusTarget, scrollToView, getFieldState, name]);

  // Before the first submit, react-hook-form does not validate a changed field again.
  function changeValue(nextValue) {
    onChange(nextValue);
    if (fieldState.invalid) {
      trigger(name);
    }
  }

  return (
    <FieldFrame
      ref={frameRef}
      collapsable={false}
      label={label}
      hint={hint}
      error={fieldState.error?.message}
      style={[isHalfWidth && (isNarrowLayout ? styles.fullWidth : styles.halfWidth), style]}
    >
      {children({ value, onChange: changeValue, onBlur, hasError: fieldState.invalid })}
    </FieldFrame>
  );
}

/** Holds two fields that have `isHalfWidth`. They stack in a narrow layout. */
export function FieldRow({ children }) {
  return (
    <Row gap="md" isWrapping style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  halfWidth: { flex: 1 },
  fullWidth: { width: '100%' },
});
