import { StyleSheet, View } from 'react-native';

import { useStyles, useTheme } from '../../contexts/ThemeContext';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral' }) {
  const { color, tint } = useTheme().tones[tone];
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <Text variant="smallStrong" style={{ color }}>
        {label}
      </Text>
    </View>
  );
}

const createStyles = ({ radius, spacing }) =>
  StyleSheet.create({
    badge: {
      maxWidth: '100%',
      paddingHorizontal: 10,
      paddingVertical: spacing.xs,
      borderRadius: radius.card,
    },
  });
