import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    introduction: {
      marginTop: spacing.md,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.xl,
    },
    actions: { gap: spacing.sm },
  });
