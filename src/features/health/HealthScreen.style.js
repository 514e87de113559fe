import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    segments: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
  });
