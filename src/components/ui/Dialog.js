import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../contexts/ThemeContext';
import { Card } from './Card';
import { IconSquare } from './IconSquare';
import { Text } from './Text';
import { TouchBlocker } from './TouchBlocker';

/** A centred modal card that is open while it is mounted. Other props go to the Modal. */
export function Dialog({ icon, tone, title, message, onCancel, children, ...modalProps }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
      {...modalProps}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
          contentContainerStyle={styles.scrollContent}
        >
          <Card onAccessibilityEscape={onCancel} style={styles.card}>
            {icon && <IconSquare icon={icon} tone={tone} />}
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message && <Text color="textMuted">{message}</Text>}
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
      <TouchBlocker />
    </Modal>
  );
}

const createStyles = ({ colors, radius, shadows, spacing }) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    scrollContent: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.lg,
    },
    card: {
      width: '100%',
      maxWidth: 400,
      padding: spacing.xl,
      borderRadius: radius.sheet,
      boxShadow: shadows.raised,
    },
  });
