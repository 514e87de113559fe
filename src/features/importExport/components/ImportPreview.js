import { Banner, Card, Column, Icon, Row, Text } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import { formatCount, formatList } from '../../../domain/text';
import { toLocalDate } from '../../../domain/time';
import { Footnote } from './Footnote';
import { ImportConflicts } from './ImportConflicts';
import { ImportCountTable } from './ImportCountTable';
import { MedicineChangeList } from './MedicineChangeList';

function describeExport({ profiles, exportedAt }, formatter, today) {
  const date = toLocalDate(exportedAt);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  const formatDate = isThisYear ? formatter.formatLongDate : formatter.formatLongDateWithYear;
  const names = formatList(profiles.map((profile) => profile.name));
  return `${names ? `${names}’s records` : 'No records'}, exported ${formatDate(date)}`;
}

/** `summary` is the result of summarizeImport. */
export function ImportPreview({ summary }) {
  const formatter = useFormatter();
  const today = useToday();
  const { hasChanges, duplicateProfileNames, medicineChanges, removedDoseCount } = summary;
  const hasStoredProfile = summary.counts.profiles.newCount < summary.profiles.length;

  return (
    <>
      <Card variant="summary">
        <Row gap="lg">
          <Icon
            name={hasChanges ? 'clipboard-check' : 'check-circle'}
            size={30}
            color="onSummary"
          />
          <Column isFlexible>
            <Text role="heading" variant="title" color="onSummary">
              {hasChanges ? 'Ready to import' : 'Nothing new to import'}
            </Text>
            <Text variant="caption" color="onSummary">
              {describeExport(summary, formatter, today)}
            </Text>
          </Column>
        </Row>
      </Card>
      {duplicateProfileNames.length > 0 && (
        <Banner
          icon="user-friends"
          title={`This phone already has ${formatList(duplicateProfileNames)}`}
          message="Profiles that were created separately are never combined, so you will see the name twice. You can rename or delete one afterwards."
        />
      )}
      <ImportConflicts {...summary.conflicts} />
      <ImportCountTable counts={summary.counts} />
      {medicineChanges.length > 0 && (
        <MedicineChangeList changes={medicineChanges} profiles={summary.profiles} />
      )}
      {removedDoseCount > 0 && (
        <Footnote>
          {formatCount(removedDoseCount, 'unanswered dose')} will be removed because a schedule
          changed. Taken and skipped doses stay.
        </Footnote>
      )}
      {hasChanges && hasStoredProfile && (
        <Footnote>Records that you deleted only on this phone will come back.</Footnote>
      )}
      <Footnote>
        {hasChanges
          ? 'Photos are not part of an export.'
          : 'This phone already has everything in this export, or something newer.'}
      </Footnote>
    </>
  );
}
