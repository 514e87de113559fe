import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../contexts/ThemeContext';

/** The page background, clear of the status bar and the keyboard. */
export function Screen({ children }) {
  const styles = useStyles(createStyles);
  const { top, left, right } = useSafeAreaInsets();
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so it needs 'padding' too.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
  });
