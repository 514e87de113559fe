import { useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FieldRow, FormField, TextField } from '../../../components/form';
import { SegmentedControl } from '../../../components/ui';
import { useStyles } from '../../../contexts/ThemeContext';
import { getDisplayUnit, getUnit, VITAL_METRICS } from '../../../domain/vitals';
import { useSettings } from '../../../store/settings.api';

function UnitField({ metric, unit }) {
  const displayUnit = getDisplayUnit(metric, useSettings());
  const options = VITAL_METRICS[metric].units.map(({ name, label }) => ({ value: name, label }));
  const conversionHint = `It will be converted and shown in ${displayUnit.label}, the unit chosen in Settings.`;
  return (
    <FormField name="unitName" label="Unit" hint={unit !== displayUnit && conversionHint}>
      {({ value, onChange }) => (
        <SegmentedControl label="Unit" options={options} value={value} onChange={onChange} />
      )}
    </FormField>
  );
}

export function VitalValueFields({ metric, isNew }) {
  const styles = useStyles(createStyles);
  const { setValue } = useFormContext();
  const diastolicInputRef = useRef(null);
  const unit = getUnit(metric, useWatch({ name: 'unitName' }));
  const { series, units } = VITAL_METRICS[metric];

  // People write blood pressure as "120/80", so a slash continues in the diastolic field.
  function changeSystolicText(text) {
    const [systolicText, ...remainingParts] = text.split('/');
    const diastolicText = remainingParts.join('/').trim();
    setValue('value1', systolicText, { shouldDirty: true });
    if (diastolicText) {
      setValue('value2', diastolicText, { shouldDirty: true });
    }
    if (remainingParts.length > 0) {
      diastolicInputRef.current.focus();
    }
  }

  const inputProps = {
    inputMode: unit.fractionDigits === 0 ? 'numeric' : 'decimal',
    style: styles.input,
  };

  return (
    <>
      {metric === 'bp' ? (
        <FieldRow>
          <TextField
            name="value1"
            autoFocus={isNew}
            label={series[0].label}
            hint={`Upper, in ${unit.label}`}
            onChangeText={changeSystolicText}
            isHalfWidth
            {...inputProps}
          />
          <TextField
            ref={diastolicInputRef}
            name="value2"
            label={series[1].label}
            hint={`Lower, in ${unit.label}`}
            isHalfWidth
            {...inputProps}
          />
        </FieldRow>
      ) : (
        <TextField
          name="value1"
          autoFocus={isNew}
          label={series[0].label}
          hint={`In ${unit.label}`}
          {...inputProps}
        />
      )}
      {units.length > 1 && <UnitField metric={metric} unit={unit} />}
    </>
  );
}

const createStyles = ({ typography }) =>
  StyleSheet.create({
    input: typography.pageTitle,
  });
