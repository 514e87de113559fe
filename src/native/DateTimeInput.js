import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { ChoiceDialog, Touchable } from '../components/ui';
import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../contexts/ThemeContext';
import {
  getEndOfDay,
  getStartOfDay,
  getTimePart,
  joinDateTime,
  toInstant,
  toLocalDate,
} from '../domain/time';

function toDateObject(localDateTime) {
  return new Date(toInstant(localDateTime));
}

function toPickerValue(mode, value) {
  if (mode === 'time') {
    return new Date(`2024-01-01T${value}:00Z`);
  }
  return toDateObject(joinDateTime(value, '12:00'));
}

function fromPickerValue(mode, pickerValue) {
  return mode === 'time' ? getTimePart(pickerValue.toISOString()) : toLocalDate(pickerValue);
}

/**
 * Makes `children` open the system picker. `value` is a date or a time, as `mode` says; a date may
 * be null. `valueText` is the value as a screen reader should say it.
 */
export function DateTimeInput({
  mode,
  label,
  value,
  valueText,
  minimumDate,
  maximumDate,
  onChange,
  children,
}) {
  const { device } = useServices();
  const { isDark } = useTheme();
  // Non-null while the iOS dialog is open.
  const [draftValue, setDraftValue] = useState(null);

  const pickerProps = {
    mode,
    // In UTC every time of day exists, and Hermes and the picker cannot disagree on the offset.
    timeZoneName: mode === 'time' ? 'UTC' : undefined,
    minimumDate: minimumDate && toDateObject(getStartOfDay(minimumDate)),
    maximumDate: maximumDate && toDateObject(getEndOfDay(maximumDate)),
  };

  function openPicker() {
    Keyboard.dismiss();
    const today = toLocalDate(new Date());
    const initialValue = value ?? (minimumDate > today ? minimumDate : today);
    if (Platform.OS === 'ios') {
      setDraftValue(initialValue);
      return;
    }
    DateTimePickerAndroid.open({
      ...pickerProps,
      value: toPickerValue(mode, initialValue),
      is24Hour: device.getLocale().uses24HourClock,
      onValueChange: (_event, pickerValue) => onChange(fromPickerValue(mode, pickerValue)),
    });
  }

  function closeDialog(chosenValue) {
    setDraftValue(null);
    if (chosenValue) {
      onChange(chosenValue);
    }
  }

  return (
    <>
      <Touchable aria-label={label} aria-valuetext={valueText} onPress={openPicker}>
        {children}
      </Touchable>
      {draftValue && (
        <ChoiceDialog
          title={label}
          choices={[{ label: 'Done', value: draftValue }]}
          onResolve={closeDialog}
        >
          <DateTimePicker
            {...pickerProps}
            display="spinner"
            themeVariant={isDark ? 'dark' : 'light'}
            value={toPickerValue(mode, draftValue)}
            onValueChange={(_event, pickerValue) =>
              setDraftValue(fromPickerValue(mode, pickerValue))
            }
            style={styles.picker}
          />
        </ChoiceDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
