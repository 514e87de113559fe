import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, size, spacing }) =>
  StyleSheet.create({
    header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
    profileControl: { maxWidth: '48%', justifyContent: 'center' },
    avatar: { position: 'absolute', left: 6, pointerEvents: 'none' },
    profileButton: {
      minHeight: size.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: size.touchTarget,
      paddingRight: 14,
      borderRadius: radius.full,
      borderWidth: 1,
      borderColor: colors.separator,
      backgroundColor: colors.surface,
    },
    profileName: { flexShrink: 1 },
  });
