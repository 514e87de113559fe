import { StyleSheet } from 'react-native';

import { Row, RowGroup, Text } from '../../../components/ui';
import { useStyles } from '../../../contexts/ThemeContext';
import { RECORD_KINDS } from '../../../domain/exportEnvelope';

const KIND_LABELS = {
  profiles: 'Profiles',
  medicines: 'Medicines',
  schedules: 'Schedules',
  doseEvents: 'Doses',
  vitals: 'Readings',
  symptoms: 'Diary',
};

const COLUMNS = [
  { field: 'newCount', label: 'new' },
  { field: 'updatedCount', label: 'updated' },
  { field: 'skippedCount', label: 'skipped' },
];

function CountRow({ label, counts }) {
  const styles = useStyles(createStyles);
  const description = COLUMNS.map((column) => `${counts[column.field]} ${column.label}`).join(', ');
  return (
    <Row accessible role="group" aria-label={`${label}: ${description}`} style={styles.row}>
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      <Row style={styles.cells}>
        {COLUMNS.map(({ field }, index) => (
          <Text
            key={field}
            color={counts[field] > 0 ? 'text' : 'textMuted'}
            style={[styles.cell, index > 0 && styles.laterCell]}
          >
            {counts[field]}
          </Text>
        ))}
      </Row>
    </Row>
  );
}

/** `counts` has the three fields of COLUMNS for each record kind. */
export function ImportCountTable({ counts }) {
  const styles = useStyles(createStyles);
  return (
    <RowGroup hasIcons={false}>
      <Row aria-hidden style={styles.row}>
        {COLUMNS.map(({ label }, index) => (
          <Text
            key={label}
            variant="overline"
            color="textMuted"
            isCompact
            style={[styles.cell, index > 0 && styles.laterCell]}
          >
            {label}
          </Text>
        ))}
      </Row>
      {RECORD_KINDS.map((kind) => (
        <CountRow key={kind} label={KIND_LABELS[kind]} counts={counts[kind]} />
      ))}
    </RowGroup>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    // The cells wrap below the label when the row is too narrow for both.
    row: {
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      gap: 0,
      paddingHorizontal: spacing.lg,
      paddingVertical: 10,
    },
    label: { flexGrow: 1 },
    cells: { gap: 0 },
    cell: { paddingLeft: spacing.sm, textAlign: 'right', fontVariant: ['tabular-nums'] },
    // Cells align from the right, so the first needs no width and leaves room on a narrow screen.
    laterCell: { minWidth: 74 },
  });
