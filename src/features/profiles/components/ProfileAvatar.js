import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui';
import { useTheme } from '../../../contexts/ThemeContext';
import { getPaletteName } from '../../../styles/theme';

export function ProfileAvatar({ profile, size = 44 }) {
  const backgroundColor = useTheme().tones[getPaletteName(profile.color)].color;
  // Destructuring takes a whole code point, where name[0] could take half of one.
  const [initial] = profile.name;

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Text variant={size < 44 ? 'captionStrong' : 'heading'} color="onBrand" isCompact>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
