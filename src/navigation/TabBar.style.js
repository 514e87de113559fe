import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, shadows, size, spacing }) =>
  StyleSheet.create({
    bar: {
      paddingHorizontal: spacing.sm,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
      boxShadow: shadows.tabBar,
    },
    tabList: { height: size.tabBar, flexDirection: 'row', paddingVertical: spacing.sm },
    tab: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      marginHorizontal: 1,
      borderRadius: radius.button,
    },
    selectedTab: { backgroundColor: colors.brandTint },
    lineSlot: { position: 'absolute', top: 0, alignItems: 'center' },
    line: { width: 32, height: 3, borderRadius: radius.full, backgroundColor: colors.brand },
  });
