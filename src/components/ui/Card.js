import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../contexts/ThemeContext';
import { Row } from './Layout';
import { Text } from './Text';

/** `variant` is 'surface' or 'summary' (pale green). `accessory` is shown after the title. */
export function Card({ title, accessory, variant = 'surface', style, children, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.card, styles[variant], style]} {...props}>
      {title && (
        <Row isSpread isWrapping>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          {accessory}
        </Row>
      )}
      {children}
    </View>
  );
}

const createStyles = ({ colors, radius, shadows, spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.md, padding: spacing.lg },
    title: { flexShrink: 1 },
    surface: {
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.separator,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    summary: { paddingHorizontal: 20, borderRadius: radius.sheet, backgroundColor: colors.summary },
  });
