import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../contexts/ThemeContext';
import { Card } from './Card';

/** A card of rows. With `hasIcons` the separators start after the rows' icon squares. */
export function RowGroup({ hasIcons = true, isHighlighted, style, children, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <Card style={[styles.group, isHighlighted && styles.highlighted, style]} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={[styles.separator, hasIcons && styles.insetSeparator]} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const createStyles = ({ colors, size, spacing }) =>
  StyleSheet.create({
    group: { gap: 0, padding: 0 },
    // A shadow rather than a wider border, so that the rows do not move.
    highlighted: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
    separator: { height: 1, marginLeft: spacing.lg, backgroundColor: colors.separator },
    insetSeparator: { marginLeft: spacing.lg + size.touchTarget + spacing.md },
  });
