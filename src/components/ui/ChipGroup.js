import { StyleSheet } from 'react-native';

import { Chip } from './Chip';
import { Row } from './Layout';

// The share of the row that one gap takes on the narrowest screen.
const GAP_PERCENT = 3.2;

/**
 * A single choice among `options`, each `{ value, label, icon? }`. The chips fill rows of
 * `columnCount`, and wrap sooner when their labels need more width.
 */
export function ChipGroup({ label, options, value, onChange, columnCount = options.length }) {
  const minWidth = `${(100 - GAP_PERCENT * (columnCount - 1)) / columnCount}%`;
  return (
    <Row role="radiogroup" aria-label={label} isWrapping>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.chip, { minWidth }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: 4 },
});
