import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../contexts/ThemeContext';
import { LOGO_CIRCLES, LOGO_STROKE_PATH, LOGO_STROKE_WIDTH, LOGO_VIEW_BOX } from '../styles/logo';
import { getSquareStyle } from './ui';

const MARK_SCALE = 0.68;

export function Logo({ size }) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.square, getSquareStyle(size), { backgroundColor: colors.brand }]}
    >
      <Svg width={size * MARK_SCALE} height={size * MARK_SCALE} viewBox={LOGO_VIEW_BOX}>
        <Path
          d={LOGO_STROKE_PATH}
          fill="none"
          stroke={colors.onBrand}
          strokeWidth={LOGO_STROKE_WIDTH}
          strokeLinecap="round"
        />
        {LOGO_CIRCLES.map((circle, index) => (
          <Circle key={index} {...circle} fill={colors.onBrand} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
