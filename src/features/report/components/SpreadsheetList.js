import {
  Banner,
  Icon,
  LabeledGroup,
  ListRow,
  QueryContent,
  RowGroup,
} from '../../../components/ui';
import { formatCount } from '../../../domain/text';
import { useFocusedQuery } from '../../../hooks/useFocusedQuery';
import { useGetSpreadsheetRowCountsQuery, useShareSpreadsheetMutation } from '../report.api';
import { useShareConfirmation } from '../useShareConfirmation';

const SHEETS = [
  {
    sheetName: 'doses',
    countName: 'doseEventCount',
    title: 'Doses',
    icon: 'pills',
    tone: 'violet',
  },
  {
    sheetName: 'readings',
    countName: 'vitalReadingCount',
    title: 'Readings',
    icon: 'heartbeat',
    tone: 'pink',
  },
  {
    sheetName: 'diary',
    countName: 'symptomEntryCount',
    title: 'Diary',
    icon: 'book-medical',
    tone: 'orange',
  },
];

export function SpreadsheetList({ profile }) {
  const query = useFocusedQuery(useGetSpreadsheetRowCountsQuery, profile.id);
  const confirmSharing = useShareConfirmation();
  const [shareSpreadsheet, { isLoading, originalArgs }] = useShareSpreadsheetMutation();

  async function shareSheet(sheetName) {
    if (await confirmSharing()) {
      await shareSpreadsheet({ profileId: profile.id, sheetName });
    }
  }

  function renderRow({ sheetName, countName, ...rowProps }, rowCounts) {
    const rowCount = rowCounts[countName];
    if (rowCount === 0) {
      return <ListRow key={sheetName} {...rowProps} subtitle="Nothing recorded yet" />;
    }
    const rowCountText = formatCount(rowCount, 'row');
    const isBusy = isLoading && originalArgs.sheetName === sheetName;
    return (
      <ListRow
        key={sheetName}
        {...rowProps}
        aria-label={`Share ${sheetName}, ${rowCountText}`}
        aria-busy={isBusy}
        subtitle={isBusy ? 'Preparing the file…' : rowCountText}
        trailing={<Icon name="share-square" color="brand" />}
        isDisabled={isLoading && !isBusy}
        onPress={() => shareSheet(sheetName)}
      />
    );
  }

  return (
    <>
      <Banner
        tone="brand"
        icon="table"
        title="Every record, one to a row"
        message="CSV files open in Excel, Numbers and Google Sheets. Yarrow can’t import them: for a backup, use Export in Settings."
      />
      <LabeledGroup label={`${profile.name}’s records`}>
        <QueryContent query={query}>
          {(rowCounts) => <RowGroup>{SHEETS.map((sheet) => renderRow(sheet, rowCounts))}</RowGroup>}
        </QueryContent>
      </LabeledGroup>
    </>
  );
}
