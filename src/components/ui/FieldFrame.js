import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, style, children, ...props }) {
  return (
    <Column style={[styles.frame, style]} {...props}>
      {label && <Text variant="captionStrong">{label}</Text>}
      {children}
      {error && (
        <Row role="alert">
          <Icon name="exclamation-circle" size={14} color="danger" />
          <Text variant="caption" color="danger" style={styles.error}>
            {error}
          </Text>
        </Row>
      )}
      {hint && !error && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  error: { flex: 1 },
});
