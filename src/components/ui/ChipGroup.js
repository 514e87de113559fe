import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../contexts/ThemeContext';
import { Chip } from './Chip';

/**
 * A single choice among `options`, each `{ value, label, icon? }`. The chips fill rows of
 * `columnCount`, and wrap sooner when their labels need more width.
 */
export function ChipGroup({ label, options, value, onChange, columnCount = options.length }) {
  const styles = useStyles(createStyles);
  // Just under 100%, so that rounding cannot push the last chip to the next row.
  const minWidth = `${99.9 / columnCount}%`;

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <View key={option.value} style={[styles.cell, { minWidth }]}>
          <Chip
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.chip}
          />
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
    cell: { flexGrow: 1, maxWidth: '100%', padding: spacing.xs },
    chip: { paddingHorizontal: 2 },
  });
