import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon, Text, Touchable } from '../components/ui';
import { useStyles } from '../contexts/ThemeContext';
import { useSpringValue } from '../hooks/useSpringValue';
import { createStyles } from './TabBar.style';

const TAB_ICONS = {
  Today: 'calendar-check',
  Cabinet: 'pills',
  Health: 'heartbeat',
  Stats: 'chart-bar',
  Settings: 'cog',
};

function TabButton({ name, hint, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'brand' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      // iOS has no trait for the role.
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon name={TAB_ICONS[name]} size={20} color={color} />
      <Text variant="smallStrong" color={color} numberOfLines={1} isCompact>
        {name}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles(createStyles);
  const tabWidthPercent = 100 / state.routes.length;
  const lineOffsetPercent = useSpringValue(state.index * tabWidthPercent);
  const linePosition = useAnimatedStyle(() => ({ left: `${lineOffsetPercent.get()}%` }));

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabList}>
        <Animated.View style={[styles.lineSlot, { width: `${tabWidthPercent}%` }, linePosition]}>
          <View style={styles.line} />
        </Animated.View>
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            name={name}
            hint={`Tab ${index + 1} of ${state.routes.length}`}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}
