import { LabeledGroup, ListRow, RowGroup, Text } from '../../../components/ui';
import { Footnote } from './Footnote';

const ROWS = {
  medicineCount: { title: 'Medicines', icon: 'pills', tone: 'violet' },
  doseEventCount: { title: 'Doses', icon: 'calendar-check', tone: 'brand' },
  vitalReadingCount: { title: 'Readings', icon: 'heartbeat', tone: 'pink' },
  symptomEntryCount: { title: 'Diary', icon: 'book-medical', tone: 'orange' },
};

export const COUNT_FIELDS = Object.keys(ROWS);

/** `getCount(field)` returns the total of one of COUNT_FIELDS over the exported profiles. */
export function ExportContents({ getCount }) {
  return (
    <LabeledGroup label="In this export">
      <RowGroup>
        {COUNT_FIELDS.map((field) => (
          <ListRow
            key={field}
            accessible
            accessory={<Text>{getCount(field)}</Text>}
            {...ROWS[field]}
          />
        ))}
      </RowGroup>
      <Footnote>
        Keep it as a backup, or import it on another phone to share the log. Photos are not part of
        an export.
      </Footnote>
    </LabeledGroup>
  );
}
