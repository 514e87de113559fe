import { useState } from 'react';
import { Image } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import { getPaletteName } from '../styles/theme';
import { getSquareStyle, ICON_SQUARE_SIZE, IconSquare } from './ui';

export const MEDICINE_FORM_ICONS = {
  tablet: 'tablets',
  capsule: 'capsules',
  liquid: 'prescription-bottle',
  injection: 'syringe',
  inhaler: 'lungs',
  drops: 'tint',
  cream: 'pump-medical',
  other: 'first-aid',
};

/** The medicine's first photo, or else the icon of its form on its colour. */
export function MedicineIcon({ medicine, size = ICON_SQUARE_SIZE }) {
  const { photoStorage } = useServices();
  const [failedUri, setFailedUri] = useState(null);
  const { thumbnailUri, form, color, name } = medicine;

  if (!thumbnailUri || thumbnailUri === failedUri) {
    return <IconSquare icon={MEDICINE_FORM_ICONS[form]} tone={getPaletteName(color)} size={size} />;
  }
  return (
    <Image
      aria-label={`Photo of ${name}`}
      source={{ uri: photoStorage.resolveUri(thumbnailUri) }}
      resizeMethod="resize"
      onError={() => setFailedUri(thumbnailUri)}
      style={getSquareStyle(size)}
    />
  );
}
