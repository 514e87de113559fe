import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text, Touchable } from '../../../components/ui';
import { useStyles } from '../../../contexts/ThemeContext';
import { MOOD_LABELS, MOODS } from '../../../domain/mood';
import { MOOD_ICONS } from '../healthIcons';

export function MoodPicker({ label, value, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <Row role="radiogroup" aria-label={label}>
      {MOODS.map((mood) => {
        const isSelected = mood === value;
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-label={MOOD_LABELS[mood]}
            aria-checked={isSelected}
            onPress={() => onChange(mood)}
            style={styles.option}
          >
            <View style={[styles.square, isSelected && styles.selectedSquare]}>
              <Icon
                name={MOOD_ICONS[mood].icon}
                size={28}
                color={isSelected ? 'onBrand' : 'textMuted'}
                isOutlined
              />
            </View>
            <Text
              variant="smallStrong"
              color={isSelected ? 'brand' : 'textMuted'}
              align="center"
              isCompact
            >
              {MOOD_LABELS[mood]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const createStyles = ({ colors, radius }) =>
  StyleSheet.create({
    option: { flex: 1, gap: 6 },
    square: {
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.button,
      backgroundColor: colors.surfaceMuted,
    },
    selectedSquare: { backgroundColor: colors.brand },
  });
