import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../contexts/ThemeContext';
import { IconButton } from '../ui';
import { DateTimeButton } from './DateTimeButton';
import { FormField } from './FormField';

/** A DateTimeButton with a second button at its end when `onClear` is given. */
export function ClearableDateTimeButton({ clearLabel, onClear, style, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <View style={style}>
      <DateTimeButton boxStyle={onClear && styles.boxBeforeClearButton} {...props} />
      {onClear && (
        <IconButton
          icon="times"
          iconSize={14}
          label={clearLabel}
          onPress={onClear}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

/** A field with a `placeholder` is optional and can be cleared to null. */
export function DateTimeField({ name, label, hint, isHalfWidth, placeholder, ...props }) {
  return (
    <FormField name={name} label={label} hint={hint} isHalfWidth={isHalfWidth}>
      {({ value, onChange, hasError }) => (
        <ClearableDateTimeButton
          label={label}
          value={value}
          placeholder={placeholder}
          hasError={hasError}
          onChange={onChange}
          clearLabel={`Clear ${label.toLowerCase()}`}
          onClear={placeholder && value ? () => onChange(null) : undefined}
          {...props}
        />
      )}
    </FormField>
  );
}

const createStyles = ({ size }) =>
  StyleSheet.create({
    boxBeforeClearButton: { paddingRight: size.touchTarget - 8 },
    clearButton: { position: 'absolute', top: 0, right: 0, bottom: 0 },
  });
