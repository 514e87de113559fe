import { Pressable, StyleSheet } from 'react-native';

import { useExclusiveHandler } from '../../hooks/useExclusiveHandler';

/** The base of every control. An async `onPress` cannot run twice at once, even on a double tap. */
export function Touchable({ role = 'button', isDisabled = false, onPress, style, ...props }) {
  const handlePress = useExclusiveHandler(() => onPress());
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
