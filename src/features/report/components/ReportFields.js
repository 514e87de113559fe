import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { DateTimeField, FieldRow, FormField } from '../../../components/form';
import { PERIOD_OPTIONS } from '../../../components/PeriodChips';
import { Banner, Card, ChipGroup, LabeledGroup, RowGroup, SwitchRow } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { REPORT_SECTION_NAMES, REPORT_SECTION_TITLES } from '../../../domain/report';

const DOCUMENT_OPTIONS = [
  { value: false, label: 'Full report', icon: 'file-medical-alt' },
  { value: true, label: 'Medicine list only', icon: 'list-ul' },
];

const REPORT_PERIOD_OPTIONS = [...PERIOD_OPTIONS, { value: null, label: 'Dates' }];

const SECTION_ICONS = {
  medicines: { icon: 'pills', tone: 'violet' },
  adherence: { icon: 'chart-bar', tone: 'brand' },
  asNeeded: { icon: 'hand-holding-medical', tone: 'teal' },
  vitals: { icon: 'heartbeat', tone: 'pink' },
  diary: { icon: 'book-medical', tone: 'orange' },
};

function ChipField({ name, label, options }) {
  return (
    <FormField name={name}>
      {({ value, onChange }) => (
        <ChipGroup label={label} options={options} value={value} onChange={onChange} />
      )}
    </FormField>
  );
}

function PeriodFields() {
  const today = useToday();
  const { clearErrors } = useFormContext();
  const [dayCount, endDate] = useWatch({ name: ['dayCount', 'endDate'] });
  const dateProps = { mode: 'date', maximumDate: today, isHalfWidth: true };

  // Either date can correct the range, but the form revalidates only the field that changed.
  useEffect(() => clearErrors('startDate'), [clearErrors, endDate]);

  return (
    <LabeledGroup label="Period">
      <ChipField name="dayCount" label="Period" options={REPORT_PERIOD_OPTIONS} />
      {dayCount === null && (
        <Card>
          <FieldRow>
            <DateTimeField name="startDate" label="First day" {...dateProps} />
            <DateTimeField name="endDate" label="Last day" {...dateProps} />
          </FieldRow>
        </Card>
      )}
    </LabeledGroup>
  );
}

function SectionsField() {
  return (
    <LabeledGroup label="Sections">
      <FormField name="sectionNames">
        {({ value: sectionNames, onChange }) => (
          <RowGroup>
            {REPORT_SECTION_NAMES.map((name) => (
              <SwitchRow
                key={name}
                {...SECTION_ICONS[name]}
                title={REPORT_SECTION_TITLES[name]}
                value={sectionNames.includes(name)}
                onChange={(isOn) =>
                  onChange(
                    isOn ? [...sectionNames, name] : sectionNames.filter((other) => other !== name),
                  )
                }
              />
            ))}
          </RowGroup>
        )}
      </FormField>
    </LabeledGroup>
  );
}

export function ReportFields() {
  const isMedicineList = useWatch({ name: 'isMedicineList' });
  return (
    <>
      <ChipField name="isMedicineList" label="Document" options={DOCUMENT_OPTIONS} />
      {isMedicineList ? (
        <Banner
          tone="brand"
          icon="hospital"
          title="For the pharmacy or a hospital stay"
          message="Allergies and every current medicine, with its strength, dose, times and instructions."
        />
      ) : (
        <>
          <PeriodFields />
          <SectionsField />
        </>
      )}
    </>
  );
}
