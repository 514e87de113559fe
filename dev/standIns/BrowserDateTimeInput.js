import { View } from 'react-native';

export function BrowserDateTimeInput({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
  children,
}) {
  return (
    <View>
      {children}
      <input
        className="date-time-input"
        type={mode}
        aria-label={label}
        value={value ?? ''}
        min={minimumDate}
        max={maximumDate}
        onClick={({ target }) => target.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
      />
    </View>
  );
}
