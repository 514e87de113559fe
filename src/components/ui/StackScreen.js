import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../contexts/ThemeContext';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Screen } from './Screen';
import { Text } from './Text';
import { useToastInset } from './ToastHost';

/**
 * A screen above the tabs. `isModal` shows a Close button instead of Back. `headerAction` holds the
 * props of a Button. `footer` stays visible below the body, which is a ScrollContent or a list.
 */
export function StackScreen({ title, isModal, headerAction, footer, children }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useToastInset(footer ? footerHeight : 0);

  return (
    <Screen>
      <Row style={styles.header}>
        <IconButton
          icon={isModal ? 'times' : 'chevron-left'}
          label={isModal ? 'Close' : 'Back'}
          color="brand"
          onPress={navigation.goBack}
        />
        <Column isFlexible>
          {title && (
            <Text role="heading" variant="heading" align="center" isCompact>
              {title}
            </Text>
          )}
        </Column>
        <View style={styles.headerAction}>
          {headerAction && <Button variant="text" {...headerAction} />}
        </View>
      </Row>
      <Column isFlexible>{children}</Column>
      <View style={[footer && styles.footerBackground, { paddingBottom: insets.bottom }]}>
        {footer && (
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        )}
      </View>
    </Screen>
  );
}

const createStyles = ({ colors, size, spacing }) =>
  StyleSheet.create({
    header: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
    headerAction: { minWidth: size.touchTarget },
    footerBackground: {
      borderTopWidth: 1,
      borderTopColor: colors.separator,
      backgroundColor: colors.surface,
    },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  });
