import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';

import { DateTimeField, FieldRow, FormField, TextField } from '../../../components/form';
import { Card, LinkButton, ListRow, RowGroup, SegmentedControl } from '../../../components/ui';
import { inflectDoseUnit } from '../../../domain/doseUnits';
import { DisclosureRow } from './DisclosureRow';
import { LimitFields } from './LimitFields';
import { createNextStep, createParallelSchedule } from './medicineFormValues';
import { RepeatFields } from './RepeatFields';
import { TimesField } from './TimesField';

const SCHEDULE_TYPE_OPTIONS = [
  { value: 'fixed', label: 'Fixed times' },
  { value: 'asNeeded', label: 'As needed' },
];

function ScheduleAmountField({ path }) {
  const [doseAmount, doseUnit] = useWatch({ name: ['doseAmount', 'doseUnit'] });
  return (
    <TextField
      name={`${path}.doseAmount`}
      label={`Amount each time (${inflectDoseUnit(doseUnit.trim())})`}
      placeholder={`${doseAmount}, as above`}
      inputMode="decimal"
      selectTextOnFocus
    />
  );
}

function ScheduleFields({ index, hasOwnAmount }) {
  const path = `schedules.${index}`;
  const startDate = useWatch({ name: `${path}.startDate` });
  return (
    <>
      {hasOwnAmount && <ScheduleAmountField path={path} />}
      <TimesField name={`${path}.times`} />
      <RepeatFields path={path} />
      <FieldRow>
        <DateTimeField mode="date" name={`${path}.startDate`} label="Start date" isHalfWidth />
        <DateTimeField
          mode="date"
          name={`${path}.endDate`}
          label="End date"
          placeholder="None"
          minimumDate={startDate}
          isHalfWidth
        />
      </FieldRow>
    </>
  );
}

function AddScheduleRows({ isInitiallyExpanded, onAdd }) {
  const { getValues, setError } = useFormContext();
  const getLastSchedule = () => getValues('schedules').at(-1);

  function addStep() {
    if (getLastSchedule().endDate) {
      onAdd(createNextStep(getLastSchedule()));
    } else {
      const name = `schedules.${getValues('schedules').length - 1}.endDate`;
      setError(name, { message: 'First choose when this step ends' }, { shouldFocus: true });
    }
  }

  return (
    <RowGroup>
      <DisclosureRow
        icon="layer-group"
        title="Amounts that vary"
        isInitiallyExpanded={isInitiallyExpanded}
        hasRows
      >
        <ListRow
          icon="plus"
          tone="neutral"
          title="Add another schedule"
          subtitle="A different amount at other times or on other days"
          trailing={null}
          onPress={() => onAdd(createParallelSchedule(getLastSchedule()))}
        />
        <ListRow
          icon="plus"
          tone="neutral"
          title="Add a step"
          subtitle="A new amount that starts when the last one ends"
          trailing={null}
          onPress={addStep}
        />
      </DisclosureRow>
    </RowGroup>
  );
}

export function ScheduleCards() {
  const { fields: schedules, append, remove } = useFieldArray({ name: 'schedules' });
  const isFixed = useWatch({ name: 'scheduleType' }) === 'fixed';
  const hasSeveral = schedules.length > 1;

  return (
    <>
      <Card title="Schedule">
        <FormField name="scheduleType">
          {({ value, onChange }) => (
            <SegmentedControl
              label="Schedule type"
              options={SCHEDULE_TYPE_OPTIONS}
              value={value}
              onChange={onChange}
            />
          )}
        </FormField>
        {!isFixed && <LimitFields />}
        {isFixed && !hasSeveral && (
          <ScheduleFields
            key={schedules[0].id}
            index={0}
            hasOwnAmount={schedules[0].doseAmount !== ''}
          />
        )}
      </Card>
      {isFixed &&
        hasSeveral &&
        schedules.map(({ id }, index) => (
          <Card
            key={id}
            title={`Schedule ${index + 1}`}
            accessory={
              <LinkButton
                label="Remove"
                aria-label={`Remove schedule ${index + 1}`}
                color="danger"
                isInHeader
                onPress={() => remove(index)}
              />
            }
          >
            <ScheduleFields index={index} hasOwnAmount />
          </Card>
        ))}
      {isFixed && <AddScheduleRows isInitiallyExpanded={hasSeveral} onAdd={append} />}
    </>
  );
}
