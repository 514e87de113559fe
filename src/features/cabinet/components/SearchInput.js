import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, TextInput } from '../../../components/ui';
import { useStyles } from '../../../contexts/ThemeContext';

export function SearchInput({ label, value, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search" />
      </View>
      {value !== '' && (
        <IconButton
          icon="times-circle"
          label="Clear search"
          onPress={() => onChange('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors, size, spacing }) =>
  StyleSheet.create({
    container: { justifyContent: 'center' },
    input: { paddingHorizontal: size.touchTarget, borderColor: colors.separator },
    icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
    clearButton: { position: 'absolute', right: spacing.xs },
  });
