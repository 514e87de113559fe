import { TextInput } from '../ui';
import { FormField } from './FormField';

/** Other props go to the text input. */
export function TextField({ name, label, hint, isHalfWidth, ...inputProps }) {
  return (
    <FormField name={name} label={label} hint={hint} isHalfWidth={isHalfWidth}>
      {({ value, onChange, onBlur, hasError }) => (
        <TextInput
          aria-label={label}
          value={value}
          hasError={hasError}
          onChangeText={onChange}
          onBlur={onBlur}
          {...inputProps}
        />
      )}
    </FormField>
  );
}
