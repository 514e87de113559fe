import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { DateTimeField, FieldRow, FormScreen, TextField } from '../../components/form';
import { Card, ChipGroup, FieldFrame } from '../../components/ui';
import { useToday } from '../../contexts/ClockContext';
import { getDisplayUnit, METRIC_NAMES, VITAL_METRICS } from '../../domain/vitals';
import { useSettings } from '../../store/settings.api';
import { useActiveProfile } from '../profiles/ActiveProfileContext';
import { VitalValueFields } from './components/VitalValueFields';
import { METRIC_ICONS } from './healthIcons';
import { useRecordActions } from './useRecordActions';
import { useVitalForm } from './useVitalForm';

const METRIC_OPTIONS = METRIC_NAMES.map((metric) => ({
  value: metric,
  label: VITAL_METRICS[metric].label,
  icon: METRIC_ICONS[metric],
}));

/** Route params: the `reading` to edit, or the initial `metric` of a new one. */
export function VitalFormScreen({ navigation, route }) {
  const { reading } = route.params;
  // A notification tap can switch the active profile while this form is open.
  const [profile] = useState(useActiveProfile());
  const settings = useSettings();
  const today = useToday();
  const form = useVitalForm(route.params);
  const metric = useWatch({ control: form.control, name: 'metric' });

  const actions = useRecordActions('vitalReading', {
    record: reading,
    profileId: profile.id,
    onClose: () => navigation.popTo('Tabs', { screen: 'Health', params: { metric } }),
  });

  function selectMetric(nextMetric) {
    form.setValue('metric', nextMetric);
    form.setValue('unitName', getDisplayUnit(nextMetric, settings).name);
  }

  return (
    <FormScreen
      title={reading ? `Edit ${profile.name}’s reading` : `New reading for ${profile.name}`}
      form={form}
      {...actions}
    >
      <Card title={reading?.metric === 'bp' && VITAL_METRICS.bp.label}>
        {!reading && (
          <FieldFrame label="Measurement">
            <ChipGroup
              label="Measurement"
              options={METRIC_OPTIONS}
              columnCount={3}
              value={metric}
              onChange={selectMetric}
            />
          </FieldFrame>
        )}
        <VitalValueFields metric={metric} isNew={!reading} />
      </Card>
      <Card>
        <FieldRow>
          <DateTimeField
            name="date"
            label="Date"
            mode="date"
            icon="calendar-alt"
            maximumDate={today}
            isHalfWidth
          />
          <DateTimeField name="time" label="Time" mode="time" icon="clock" isHalfWidth />
        </FieldRow>
        <TextField
          name="note"
          label="Note (optional)"
          placeholder="For example before breakfast"
          multiline
        />
      </Card>
    </FormScreen>
  );
}
