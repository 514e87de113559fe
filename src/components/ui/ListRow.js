import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row for a RowGroup. From left to right:
 *   leading    any element, or `icon` and `tone` for an IconSquare
 *   title, subtitle and children (further lines)
 *   accessory  such as a Badge; wraps below the text when the row is narrow
 *   trailing   defaults to a chevron when the row has onPress
 *   action     a second control, outside the row's own press area
 */
export function ListRow({
  icon,
  tone,
  leading = icon && <IconSquare icon={icon} tone={tone} />,
  title,
  titleColor,
  subtitle,
  accessory,
  onPress,
  trailing = onPress && <Icon name="chevron-right" size={14} color="outline" />,
  action,
  children,
  ...props
}) {
  const styles = useStyles(createStyles);
  const Container = onPress ? Touchable : View;

  return (
    <View style={styles.row}>
      <Container
        onPress={onPress}
        style={[styles.main, action && styles.mainBeforeAction]}
        {...props}
      >
        {leading}
        <View style={styles.body}>
          <View style={styles.text}>
            <Text variant="bodyStrong" color={titleColor}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="caption" color="textMuted">
                {subtitle}
              </Text>
            )}
            {children}
          </View>
          {accessory}
        </View>
        {trailing}
      </Container>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    main: {
      flex: 1,
      minHeight: 60,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: 10,
    },
    mainBeforeAction: { paddingRight: 0 },
    body: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      rowGap: spacing.xs,
    },
    text: { flexGrow: 1, flexShrink: 1 },
    action: { paddingRight: spacing.xs },
  });
