import { useState } from 'react';

import { useStyles } from '../../contexts/ThemeContext';
import {
  Column,
  createInputStyles,
  Icon,
  ListRow,
  Row,
  RowGroup,
  Sheet,
  Text,
  Touchable,
} from '../ui';

/** Shows the selected option and opens a sheet of `options`, each `{ value, icon, label, hint }`. */
export function SelectButton({ label, options, value, onChange }) {
  const inputStyles = useStyles(createInputStyles);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectOption(option) {
    setIsSheetOpen(false);
    if (option !== selectedOption) {
      onChange(option.value);
    }
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${selectedOption.label}`}
        onPress={() => setIsSheetOpen(true)}
      >
        <Row style={inputStyles.box}>
          <Column isFlexible>
            <Text>{selectedOption.label}</Text>
          </Column>
          <Icon name="chevron-down" size={14} color="outline" />
        </Row>
      </Touchable>
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <RowGroup role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <ListRow
                key={option.value}
                role="radio"
                aria-checked={option === selectedOption}
                icon={option.icon}
                title={option.label}
                subtitle={option.hint}
                trailing={option === selectedOption && <Icon name="check" color="brand" />}
                onPress={() => selectOption(option)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
