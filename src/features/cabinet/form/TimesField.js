import { StyleSheet } from 'react-native';

import { ClearableDateTimeButton, FormField } from '../../../components/form';
import { ChipGroup, Column, IconButton, Row } from '../../../components/ui';
import { useStyles } from '../../../contexts/ThemeContext';
import { suggestTime } from './medicineFormValues';

const TIME_PRESETS = [
  { value: 1, label: 'Once', times: ['08:00'] },
  { value: 2, label: 'Twice', times: ['08:00', '20:00'] },
  { value: 3, label: '3 times', times: ['08:00', '14:00', '20:00'] },
  { value: 4, label: '4 times', times: ['08:00', '12:00', '16:00', '20:00'] },
];

function TimesInput({ value: times, hasError, onChange }) {
  const styles = useStyles(createStyles);

  function selectPreset(timeCount) {
    // Pressing the selected chip must not reset times that the user chose.
    if (timeCount !== times.length) {
      onChange(TIME_PRESETS.find((preset) => preset.value === timeCount).times);
    }
  }

  function changeTime(changedIndex, nextTime) {
    onChange(times.map((time, index) => (index === changedIndex ? nextTime : time)));
  }

  function removeTime(removedIndex) {
    onChange(times.filter((_time, index) => index !== removedIndex));
  }

  return (
    <Column gap="md">
      <ChipGroup
        label="Times a day"
        options={TIME_PRESETS}
        value={times.length}
        onChange={selectPreset}
      />
      <Row isWrapping>
        {times.map((time, index) => (
          <ClearableDateTimeButton
            key={index}
            mode="time"
            icon={times.length === 1 ? 'clock' : undefined}
            label={`Time ${index + 1}`}
            value={time}
            hasError={hasError}
            onChange={(nextTime) => changeTime(index, nextTime)}
            clearLabel={`Remove time ${index + 1}`}
            onClear={times.length > 1 ? () => removeTime(index) : undefined}
            style={styles.time}
          />
        ))}
        <IconButton
          variant="tinted"
          icon="plus"
          color="onSummary"
          label="Add a time"
          onPress={() => onChange([...times, suggestTime(times)])}
          style={styles.addButton}
        />
      </Row>
    </Column>
  );
}

export function TimesField({ name }) {
  return (
    <FormField name={name} label="Times a day">
      {(field) => <TimesInput {...field} />}
    </FormField>
  );
}

const createStyles = ({ size }) =>
  StyleSheet.create({
    time: { flexGrow: 1, minWidth: '34%' },
    addButton: { width: size.control, height: size.control },
  });
