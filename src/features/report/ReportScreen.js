import { useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { useZodForm } from '../../components/form';
import { Button, ScrollContent, SegmentedControl, StackScreen } from '../../components/ui';
import { useToday } from '../../contexts/ClockContext';
import { REPORT_SECTION_NAMES } from '../../domain/report';
import { createReportOptionsSchema } from '../../domain/schemas/reportOptionsSchema';
import { getPeriod } from '../../domain/time';
import { useActiveProfile } from '../profiles/ActiveProfileContext';
import { PatientCard } from './components/PatientCard';
import { ReportFields } from './components/ReportFields';
import { SpreadsheetList } from './components/SpreadsheetList';
import { useShareReportMutation } from './report.api';
import { useShareConfirmation } from './useShareConfirmation';

const DEFAULT_DAY_COUNT = 30;

const FORMAT_OPTIONS = [
  { value: 'pdf', label: 'PDF' },
  { value: 'csv', label: 'Spreadsheet' },
];

export function ReportScreen() {
  const profile = useActiveProfile();
  const today = useToday();
  const confirmSharing = useShareConfirmation();
  const [shareReport, { isLoading }] = useShareReportMutation();
  const [format, setFormat] = useState('pdf');
  const form = useZodForm(createReportOptionsSchema(today), {
    isMedicineList: false,
    dayCount: DEFAULT_DAY_COUNT,
    ...getPeriod(today, DEFAULT_DAY_COUNT),
    sectionNames: REPORT_SECTION_NAMES,
  });

  async function sharePdf(options) {
    if (await confirmSharing()) {
      await shareReport({ profileId: profile.id, ...options });
    }
  }

  const isPdf = format === 'pdf';
  const footer = isPdf && (
    <Button
      icon="share-square"
      label="Share PDF"
      isBusy={isLoading}
      onPress={form.handleSubmit(sharePdf)}
    />
  );

  return (
    <StackScreen title="Report for the doctor" footer={footer}>
      <ScrollContent>
        <SegmentedControl
          label="Format"
          options={FORMAT_OPTIONS}
          value={format}
          onChange={setFormat}
        />
        {isPdf ? (
          <FormProvider {...form}>
            <PatientCard profile={profile} />
            <ReportFields />
          </FormProvider>
        ) : (
          <SpreadsheetList profile={profile} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
