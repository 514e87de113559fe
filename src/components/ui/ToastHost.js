import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useStyles } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { Row } from './Layout';
import { LinkButton } from './LinkButton';
import { Text } from './Text';

// Clears the tab bar and a form's Save button.
const BOTTOM_OFFSET = 80;

function ToastMessage({ type, isVisible, text1: message, props: { onUndo }, hide }) {
  const styles = useStyles(createStyles);

  // The library keeps a hidden toast mounted, where a screen reader could still press Undo.
  if (!isVisible) {
    return null;
  }

  function undoWrite() {
    hide();
    return onUndo();
  }

  return (
    <Row role="alert" gap="md" style={styles.toast}>
      {type === 'error' ? (
        <Icon name="exclamation-circle" color="dangerOnInverse" />
      ) : (
        <Icon name="check-circle" color="brandOnInverse" />
      )}
      <Text color="onInverse" style={styles.message}>
        {message}
      </Text>
      {onUndo && <LinkButton label="Undo" color="brandOnInverse" onPress={undoWrite} />}
    </Row>
  );
}

const renderToast = (props) => <ToastMessage {...props} />;
const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
  );
}

const createStyles = ({ colors, radius, shadows, size, spacing }) =>
  StyleSheet.create({
    toast: {
      alignSelf: 'stretch',
      minHeight: size.control,
      marginHorizontal: spacing.lg,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.button,
      backgroundColor: colors.inverseSurface,
      boxShadow: shadows.raised,
    },
    message: { flex: 1, paddingVertical: spacing.md },
  });
