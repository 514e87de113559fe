import { createContext, useCallback, useContext, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

import { useStyles } from '../../contexts/ThemeContext';
import { FLOATING_BUTTON_SIZE } from './FloatingActionButton';

// Leaves a field's label visible above it.
const SCROLL_MARGIN = 56;

const ScrollToViewContext = createContext(null);

/** Returns the content style of a screen's body, for a FlatList's contentContainerStyle. */
export function useContentStyle({ hasFloatingButton } = {}) {
  const styles = useStyles(createStyles);
  return [styles.content, hasFloatingButton && styles.aboveFloatingButton];
}

/** The scrolling body of a screen. It keeps the focused text input above the keyboard. */
export function ScrollContent({ hasFloatingButton, children }) {
  const contentStyle = useContentStyle({ hasFloatingButton });
  const isScreenFocused = useIsFocused();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToView = useCallback((view) => {
    view?.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) });
    });
  }, []);

  useEffect(() => {
    if (!isScreenFocused) {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToView(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [isScreenFocused, scrollToView]);

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

export function useScrollToView() {
  return useContext(ScrollToViewContext);
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom: spacing.xl,
    },
    aboveFloatingButton: { paddingBottom: FLOATING_BUTTON_SIZE + spacing.xxl },
  });
