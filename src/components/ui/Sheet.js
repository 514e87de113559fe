import { BottomSheetModal, BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../contexts/ServicesContext';
import { useStyles, useTheme } from '../../contexts/ThemeContext';
import { preventNumberBreaks } from '../../domain/text';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { useSheetRegistration } from './SheetHost';
import { Text } from './Text';

// The library's own backdrop, background and handle are extra screen reader stops.
function SheetBackdrop({ animatedIndex, style }) {
  const styles = useStyles(createStyles);
  const { close } = useBottomSheet();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: clamp(animatedIndex.get() + 1, 0, 1) }));
  return (
    <Animated.View aria-hidden style={[style, styles.backdrop, fadeStyle]}>
      <Pressable tabIndex={-1} onPress={() => close()} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

function SheetBackground({ style }) {
  return <View style={[style, useStyles(createStyles).background]} />;
}

function SheetHandle() {
  return <View style={useStyles(createStyles).handle} />;
}

/**
 * A bottom sheet that is open while it is mounted; `onClose` must unmount it. Its children render
 * in a portal outside the navigator, so they cannot use navigation hooks or useActiveProfile. It
 * holds no text input: use `requestText` from useDialog.
 */
export function Sheet({ title, subtitle, leading, onClose, children }) {
  const { device } = useServices();
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isNarrowLayout = useIsNarrowLayout();
  const modalRef = useRef(null);
  const titleRef = useRef(null);
  const handleBackPress = useEffectEvent(onClose);
  useSheetRegistration();

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current.present();
    return device.interceptBackButton(() => handleBackPress());
  }, [device]);

  function focusTitle(snapIndex) {
    if (snapIndex === 0 && titleRef.current) {
      device.moveScreenReaderFocus(titleRef.current);
    }
  }

  // onDismiss also fires at the end of the exit animation that follows an unmount.
  function handleDismiss() {
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.lg}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={focusTitle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Row gap="md">
            {!isNarrowLayout && leading}
            <Column isFlexible>
              <Text ref={titleRef} role="heading" variant="title">
                {preventNumberBreaks(title)}
              </Text>
              {subtitle && (
                <Text variant="caption" color="textMuted">
                  {subtitle}
                </Text>
              )}
            </Column>
            <IconButton icon="times" label="Close" onPress={onClose} style={styles.close} />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop },
    background: {
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
      pointerEvents: 'none',
    },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      marginVertical: 10,
      borderRadius: radius.full,
      backgroundColor: colors.outline,
    },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg },
    close: { alignSelf: 'flex-start', marginRight: -spacing.sm },
  });
