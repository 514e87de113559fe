import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, size, spacing }) =>
  StyleSheet.create({
    header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
    profileButton: {
      maxWidth: '48%',
      minHeight: size.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: 5,
      paddingRight: 14,
      borderRadius: radius.full,
      borderWidth: 1,
      borderColor: colors.separator,
      backgroundColor: colors.surface,
    },
    profileName: { flexShrink: 1 },
  });
