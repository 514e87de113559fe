import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { Icon } from './Icon';

export const ICON_SQUARE_SIZE = 44;

export function getSquareStyle(size) {
  return { width: size, height: size, borderRadius: Math.round(size * 0.28) };
}

/** An icon on a tinted square. `tone` is a key of theme.tones. */
export function IconSquare({ icon, tone = 'brand', size = ICON_SQUARE_SIZE, isOutlined, style }) {
  const { tones } = useTheme();
  const iconSize = Math.round(size * (isOutlined ? 0.54 : 0.42));
  return (
    <View
      style={[styles.square, getSquareStyle(size), { backgroundColor: tones[tone].tint }, style]}
    >
      <Icon name={icon} tone={tone} size={iconSize} isOutlined={isOutlined} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
