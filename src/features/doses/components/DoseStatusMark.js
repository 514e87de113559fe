import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '../../../components/ui';
import { useStyles } from '../../../contexts/ThemeContext';
import { useSpringValue } from '../../../hooks/useSpringValue';

const MARK_SIZE = 32;

export function DoseStatusMark({ status }) {
  const styles = useStyles(createStyles);
  const checkScale = useSpringValue(status === 'taken' ? 1 : 0);
  const checkStyle = useAnimatedStyle(() => ({
    opacity: checkScale.get(),
    transform: [{ scale: checkScale.get() }],
  }));

  return (
    <View style={[styles.circle, styles[status]]}>
      {status === 'skipped' && <Icon name="minus" size={13} />}
      {status === 'missed' && <Icon name="exclamation" size={13} color="danger" />}
      <Animated.View style={[styles.circle, styles.check, checkStyle]}>
        <Icon name="check" size={14} color="onBrand" />
      </Animated.View>
    </View>
  );
}

const createStyles = ({ colors, radius, tones }) =>
  StyleSheet.create({
    circle: {
      width: MARK_SIZE,
      height: MARK_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
    },
    pending: { borderWidth: 2, borderColor: colors.outline },
    skipped: { backgroundColor: tones.neutral.tint },
    missed: { backgroundColor: tones.danger.tint },
    check: { position: 'absolute', backgroundColor: colors.brand },
  });
