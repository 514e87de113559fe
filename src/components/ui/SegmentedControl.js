import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../contexts/ThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

/**
 * A single choice among two or three `options`, each `{ value, label }`. It fills its parent: Yoga
 * resolves the segments' percentages against that, so a margin here would make them wrap.
 */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles(createStyles);
  const minWidth = `${Math.floor(99 / options.length)}%`;

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, { minWidth }]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radius, shadows, size, spacing }) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: radius.input + TRACK_PADDING,
      backgroundColor: colors.separator,
    },
    target: { flexGrow: 1, minHeight: size.touchTarget, padding: TRACK_PADDING },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      padding: spacing.xs,
      borderRadius: radius.input,
    },
    selectedSegment: { backgroundColor: colors.surface, boxShadow: shadows.card },
  });
