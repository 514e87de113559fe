import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** Pinch or double-tap to zoom. At the original size, a horizontal swipe calls onSwipe(±1). */
export function ZoomableImage({ uri, label, onSwipe }) {
  const frameSize = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function updateTransform({ scaleChange = 1, changeX = 0, changeY = 0 }) {
    const { x, y, scale: previousScale } = transform.get();
    const { width, height } = frameSize.get();
    const scale = clamp(previousScale * scaleChange, 1, MAX_SCALE);
    const overflow = (scale - 1) / 2;
    transform.set({
      scale,
      x: clamp(x + changeX, -width * overflow, width * overflow),
      y: clamp(y + changeY, -height * overflow, height * overflow),
    });
  }

  function toggleZoom() {
    updateTransform({ scaleChange: transform.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE });
  }

  function finishPan({ translationX }) {
    if (transform.get().scale === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
      onSwipe(-Math.sign(translationX));
    }
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().runOnJS(true).onChange(updateTransform),
    Gesture.Pan().runOnJS(true).maxPointers(1).onChange(updateTransform).onEnd(finishPan),
    Gesture.Tap().runOnJS(true).numberOfTaps(2).onEnd(toggleZoom),
  );

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          frameSize.set({ width: layout.width, height: layout.height })
        }
        style={styles.frame}
      >
        <Animated.View style={[styles.fill, animatedStyle]}>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
