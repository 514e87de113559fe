import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../contexts/ThemeContext';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';

// Most reads finish sooner, and a skeleton shown for a few frames is a flash.
const SKELETON_DELAY_MS = 250;
const SKELETON_HEIGHTS = [96, 136, 136];

function LoadingState() {
  const styles = useStyles(createStyles);
  const isVisible = useHasElapsed(SKELETON_DELAY_MS);

  if (!isVisible) {
    return null;
  }
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="md">
      {SKELETON_HEIGHTS.map((height, index) => (
        <View key={index} style={[styles.skeleton, { height }]} />
      ))}
    </Column>
  );
}

/** Renders the loading or the error state of an RTK Query result, or else `children(data)`. */
export function QueryContent({ query, children }) {
  if (query.isError) {
    return (
      <EmptyState
        icon="exclamation-triangle"
        tone="warning"
        title="Couldn’t load this"
        message="Your records haven’t been changed."
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}

const createStyles = ({ colors, radius }) =>
  StyleSheet.create({
    skeleton: { borderRadius: radius.card, backgroundColor: colors.separator, opacity: 0.7 },
  });
