import { StyleSheet } from 'react-native';

import { Text } from '../../../components/ui';
import { useStyles } from '../../../contexts/ThemeContext';

export function Footnote({ children }) {
  const styles = useStyles(createStyles);
  return (
    <Text variant="caption" color="textMuted" style={styles.footnote}>
      {children}
    </Text>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    footnote: { paddingHorizontal: spacing.xs },
  });
