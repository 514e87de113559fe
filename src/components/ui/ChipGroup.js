import { StyleSheet } from 'react-native';

import { Chip } from './Chip';
import { Row } from './Layout';

/**
 * A single choice among `options`, each `{ value, label, icon? }`. The chips fill rows of
 * `columnCount`, and wrap sooner when their labels need more width.
 */
export function ChipGroup({ label, options, value, onChange, columnCount = options.length }) {
  // 88% rather than 100% leaves room for the gaps.
  const minWidth = `${88 / columnCount}%`;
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
