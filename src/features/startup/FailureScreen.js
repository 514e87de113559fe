import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, Screen, Text } from '../../components/ui';
import { useStyles } from '../../contexts/ThemeContext';

/** Replaces the whole app. It shows `error.message` because the app sends no crash report. */
export function FailureScreen({ icon, title, message, error, onRetry }) {
  const styles = useStyles(createStyles);
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={icon}
          tone="warning"
          title={title}
          message={message}
          action={{ label: 'Try again', onPress: onRetry }}
        />
        <Text selectable variant="small" color="textMuted" align="center">
          Details: {error.message}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
  });
