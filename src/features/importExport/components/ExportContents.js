import { LabeledGroup, Row, StatTile } from '../../../components/ui';
import { Footnote } from './Footnote';

const TILES = {
  medicineCount: { label: 'Medicines', icon: 'pills', tone: 'violet' },
  doseEventCount: { label: 'Doses', icon: 'calendar-check', tone: 'brand' },
  vitalReadingCount: { label: 'Readings', icon: 'heartbeat', tone: 'pink' },
  symptomEntryCount: { label: 'Diary', icon: 'book-medical', tone: 'orange' },
};

export const COUNT_FIELDS = Object.keys(TILES);

/** `getCount(field)` returns the total of one of COUNT_FIELDS over the exported profiles. */
export function ExportContents({ getCount }) {
  return (
    <LabeledGroup label="In this export">
      <Row isWrapping>
        {COUNT_FIELDS.map((field) => (
          <StatTile key={field} value={getCount(field)} {...TILES[field]} />
        ))}
      </Row>
      <Footnote>
        Keep it as a backup, or import it on another phone to share the log. Photos are not part of
        an export.
      </Footnote>
    </LabeledGroup>
  );
}
