import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../contexts/ThemeContext';

/** `progress` is from 0 to 1. Decorative unless the caller passes a role and a label. */
export function ProgressBar({ progress, style, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.track, style]} {...props}>
      <View style={[styles.fill, { width: `${progress * 100}%` }]} />
    </View>
  );
}

const createStyles = ({ colors, radius }) =>
  StyleSheet.create({
    track: { borderRadius: radius.full, backgroundColor: colors.separator },
    fill: { height: 6, borderRadius: radius.full, backgroundColor: colors.brand },
  });
