import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.photoBackdrop },
    closeButton: {
      alignSelf: 'flex-start',
      marginHorizontal: spacing.xs,
      marginVertical: spacing.sm,
    },
    footer: { justifyContent: 'center', minHeight: 60 },
  });
