import { StyleSheet, View } from 'react-native';

import { Card, ProgressRing, Text } from '../../../components/ui';
import { useStyles } from '../../../contexts/ThemeContext';

/** `progress` is from 0 to 1. */
export function ImportProgress({ progress, isWriting }) {
  const styles = useStyles(createStyles);
  const title = isWriting ? 'Importing your records' : 'Checking the export';
  const percent = Math.floor(progress * 100);

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <ProgressRing progress={progress} size={136} strokeWidth={12}>
          <Text variant="pageTitle" isCompact>
            {percent}%
          </Text>
        </ProgressRing>
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        Keep Yarrow open. If it closes before the end, nothing is changed.
      </Text>
    </Card>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { alignItems: 'center', paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
  });
