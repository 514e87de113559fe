import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useStyles } from '../../contexts/ThemeContext';
import { useSpringValue } from '../../hooks/useSpringValue';
import { ListRow } from './ListRow';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

/** A ListRow that is one switch, so that the whole row is the touch target. */
export function SwitchRow({ title, subtitle, value, onChange, ...props }) {
  const styles = useStyles(createStyles);
  const thumbOffset = useSpringValue(value ? THUMB_TRAVEL : 0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: thumbOffset.get() }] }));

  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...props}
    />
  );
}

const createStyles = ({ colors, radius }) =>
  StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: radius.full,
      backgroundColor: colors.outline,
    },
    activeTrack: { backgroundColor: colors.brand },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radius.full,
      backgroundColor: colors.surface,
    },
  });
