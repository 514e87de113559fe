import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { useSpringValue } from '../../hooks/useSpringValue';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** `progress` is from 0 to 1. `children` are centred in the ring. */
export function ProgressRing({
  progress,
  size,
  strokeWidth,
  trackColor = 'progressTrack',
  children,
}) {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  const animatedProgress = useSpringValue(progress);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - clamp(animatedProgress.get(), 0, 1)),
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors[trackColor]} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors.brand}
            // A round cap would draw a dot at zero length.
            strokeLinecap={progress > 0 ? 'round' : 'butt'}
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
