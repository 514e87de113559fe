import { useFormContext } from 'react-hook-form';

import { ColorField, FieldRow, FormField, TextField } from '../../../components/form';
import { MEDICINE_FORM_ICONS } from '../../../components/MedicineIcon';
import { Card, ChipGroup } from '../../../components/ui';
import { DEFAULT_DOSE_UNITS } from '../../../domain/doseUnits';
import { MEDICINE_FORMS } from '../../../domain/medicine';
import { capitalizeText } from '../../../domain/text';

const FORM_OPTIONS = MEDICINE_FORMS.map((form) => ({
  value: form,
  label: capitalizeText(form),
  icon: MEDICINE_FORM_ICONS[form],
}));

export function DescriptionCard({ isNew }) {
  const { getValues, setValue } = useFormContext();

  function changeMedicineForm(nextForm) {
    const [form, doseUnit] = getValues(['form', 'doseUnit']);
    setValue('form', nextForm, { shouldDirty: true });
    // A unit that the user typed is kept.
    if (doseUnit.trim() === '' || doseUnit === DEFAULT_DOSE_UNITS[form]) {
      setValue('doseUnit', DEFAULT_DOSE_UNITS[nextForm], { shouldValidate: true });
    }
  }

  return (
    <Card>
      <TextField name="name" label="Name" autoFocus={isNew} autoCorrect={false} />
      <TextField
        name="strength"
        label="Strength"
        placeholder="Such as 500 mg"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField name="form" label="Form">
        {({ value }) => (
          <ChipGroup
            label="Form"
            options={FORM_OPTIONS}
            columnCount={4}
            value={value}
            onChange={changeMedicineForm}
          />
        )}
      </FormField>
      <FieldRow>
        <TextField
          name="doseAmount"
          label="Dose amount"
          inputMode="decimal"
          selectTextOnFocus
          isHalfWidth
        />
        <TextField
          name="doseUnit"
          label="Dose unit"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          isHalfWidth
        />
      </FieldRow>
      <ColorField name="color" />
    </Card>
  );
}
