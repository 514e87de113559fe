import { StyleSheet, View } from 'react-native';

import { useStyles, useTheme } from '../../contexts/ThemeContext';
import { capitalizeText } from '../../domain/text';
import { getPaletteName, PALETTE_NAMES } from '../../styles/theme';
import { Icon, Row, Touchable } from '../ui';
import { FormField } from './FormField';

function ColorSwatch({ paletteName, isSelected, onPress }) {
  const { color } = useTheme().tones[paletteName];
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="radio"
      aria-label={capitalizeText(paletteName)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.ring, isSelected && { borderColor: color }]}
    >
      <View style={[styles.swatch, { backgroundColor: color }]}>
        {isSelected && <Icon name="check" size={14} color="onBrand" />}
      </View>
    </Touchable>
  );
}

export function ColorField({ name }) {
  return (
    <FormField name={name} label="Colour">
      {({ value, onChange }) => (
        <Row role="radiogroup" aria-label="Colour" gap={null} isSpread>
          {PALETTE_NAMES.map((paletteName) => (
            <ColorSwatch
              key={paletteName}
              paletteName={paletteName}
              isSelected={paletteName === getPaletteName(value)}
              onPress={() => onChange(paletteName)}
            />
          ))}
        </Row>
      )}
    </FormField>
  );
}

const createStyles = ({ radius }) =>
  StyleSheet.create({
    ring: {
      flex: 1,
      maxWidth: 50,
      aspectRatio: 1,
      padding: 3,
      borderRadius: radius.full,
      borderWidth: 2,
      borderColor: 'transparent',
    },
    swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  });
