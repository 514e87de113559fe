import { StyleSheet } from 'react-native';

import { useStyles, useTheme } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tinted notice. `action` is `{ label, onPress }`. */
export function Banner({ tone = 'warning', icon, title, message, action, onDismiss, ...props }) {
  const { color, tint } = useTheme().tones[tone];
  const styles = useStyles(createStyles);

  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: tint }]} {...props}>
      <Column style={styles.icon}>
        <Icon name={icon} tone={tone} size={18} />
      </Column>
      <Column isFlexible>
        {title && (
          <Text variant="bodyStrong" style={{ color }}>
            {title}
          </Text>
        )}
        {message && <Text variant="caption">{message}</Text>}
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="captionStrong" style={[styles.actionLabel, { color }]}>
              {action.label}
            </Text>
            <Icon name="chevron-right" tone={tone} size={11} />
          </Touchable>
        )}
      </Column>
      {onDismiss && (
        <IconButton icon="times" label="Dismiss" onPress={onDismiss} style={styles.dismiss} />
      )}
    </Row>
  );
}

const createStyles = ({ radius, size, spacing }) =>
  StyleSheet.create({
    banner: { alignItems: 'flex-start', padding: spacing.lg, borderRadius: radius.card },
    icon: { width: 24, height: 22, alignItems: 'center', justifyContent: 'center' },
    action: {
      minHeight: size.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      marginBottom: -spacing.md,
      paddingVertical: spacing.md,
    },
    actionLabel: { flexShrink: 1 },
    dismiss: { margin: -spacing.md, marginLeft: 0 },
  });
