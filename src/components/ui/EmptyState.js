import { StyleSheet, View } from 'react-native';

import { useStyles, useTheme } from '../../contexts/ThemeContext';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { getSquareStyle, IconSquare } from './IconSquare';
import { Text } from './Text';

/**
 * A card with an illustration, for a list or a screen without content. `accentIcons` names two
 * small icons beside the main one. `action` holds the props of a Button.
 */
export function EmptyState({ icon, accentIcons, tone = 'brand', title, message, action }) {
  const { color, tint } = useTheme().tones[tone];
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      <View style={[styles.circle, { backgroundColor: tint }]}>
        <View style={[styles.mainIcon, { backgroundColor: color }]}>
          <Icon name={icon} size={32} color="onBrand" />
        </View>
        {accentIcons && (
          <>
            <IconSquare icon={accentIcons[0]} tone="blue" style={styles.firstAccent} />
            <IconSquare icon={accentIcons[1]} tone="orange" style={styles.secondAccent} />
          </>
        )}
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </Card>
  );
}

const createStyles = ({ radius, spacing }) => {
  const centered = { alignItems: 'center', justifyContent: 'center' };
  return StyleSheet.create({
    card: { padding: spacing.xl, paddingVertical: spacing.xxl },
    circle: {
      ...centered,
      alignSelf: 'center',
      width: 136,
      height: 136,
      borderRadius: radius.full,
    },
    mainIcon: { ...centered, ...getSquareStyle(72) },
    firstAccent: { position: 'absolute', top: 14, left: -20, transform: [{ rotate: '-12deg' }] },
    secondAccent: { position: 'absolute', bottom: 8, right: -20, transform: [{ rotate: '10deg' }] },
    action: { marginTop: spacing.sm },
  });
};
