import FontAwesome5 from '@expo/vector-icons/FontAwesome5';

import { useTheme } from '../../contexts/ThemeContext';

/** Decorative. `color` is a key of theme.colors; `tone`, a key of theme.tones, overrides it. */
export function Icon({ name, size = 16, color = 'textMuted', tone, isOutlined = false }) {
  const { colors, tones } = useTheme();
  return (
    <FontAwesome5
      aria-hidden
      name={name}
      size={size}
      solid={!isOutlined}
      color={tone ? tones[tone].color : colors[color]}
    />
  );
}
