import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useStyles, useTheme } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { Row } from './Layout';
import { LinkButton } from './LinkButton';
import { Text } from './Text';

const SetToastInsetContext = createContext(null);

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

export function ToastHost({ children }) {
  const { size, spacing } = useTheme();
  const styles = useStyles(createStyles);
  const safeAreaInsets = useSafeAreaInsets();
  const [insetRequest, setInsetRequest] = useState(null);
  const bottomOffset = safeAreaInsets.bottom + (insetRequest?.inset ?? size.tabBar) + spacing.md;

  return (
    <SetToastInsetContext value={setInsetRequest}>
      {children}
      {/* The library reads its own bottomOffset only when a toast is shown. */}
      <View style={[styles.layer, { bottom: bottomOffset }]}>
        <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={0} />
      </View>
    </SetToastInsetContext>
  );
}

/**
 * Keeps toasts `inset` points above the safe area while the screen is focused, so that a tap meant
 * for one of its buttons cannot land on Undo. The default inset clears the tab bar.
 */
export function useToastInset(inset) {
  const setInsetRequest = useContext(SetToastInsetContext);
  useFocusEffect(
    useCallback(() => {
      const request = { inset };
      setInsetRequest(request);
      // The next screen's effect can run before this cleanup.
      return () => setInsetRequest((current) => (current === request ? null : current));
    }, [setInsetRequest, inset]),
  );
}

const createStyles = ({ colors, radius, shadows, size, spacing }) =>
  StyleSheet.create({
    layer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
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
