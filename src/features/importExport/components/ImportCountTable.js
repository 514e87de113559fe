import { StyleSheet, useWindowDimensions } from 'react-native';

import { ListRow, Row, RowGroup, Text } from '../../../components/ui';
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

// In points at the standard text size.
const MIN_TABLE_WINDOW_WIDTH = 360;

function describeCounts(counts) {
  return COLUMNS.map(({ field, label }) => `${counts[field]} ${label}`).join(', ');
}

function CountRow({ label, counts }) {
  const styles = useStyles(createStyles);
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${describeCounts(counts)}`}
      style={styles.row}
    >
      <Text variant="bodyStrong" isCompact style={styles.label}>
        {label}
      </Text>
      {COLUMNS.map(({ field }) => (
        <Text
          key={field}
          color={counts[field] > 0 ? 'text' : 'textMuted'}
          isCompact
          style={styles.cell}
        >
          {counts[field]}
        </Text>
      ))}
    </Row>
  );
}

/** `counts` has the fields of COLUMNS for each record kind. A narrow screen or large text gets a list. */
export function ImportCountTable({ counts }) {
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();

  if (width / fontScale < MIN_TABLE_WINDOW_WIDTH) {
    return (
      <RowGroup hasIcons={false}>
        {RECORD_KINDS.map((kind) => (
          <ListRow
            key={kind}
            accessible
            title={KIND_LABELS[kind]}
            subtitle={describeCounts(counts[kind])}
          />
        ))}
      </RowGroup>
    );
  }
  return (
    <RowGroup hasIcons={false}>
      <Row aria-hidden style={styles.row}>
        {COLUMNS.map(({ label }) => (
          <Text key={label} variant="overline" color="textMuted" isCompact style={styles.cell}>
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
    row: { justifyContent: 'flex-end', gap: 0, paddingHorizontal: spacing.lg, paddingVertical: 10 },
    label: { flex: 1 },
    cell: { width: '23%', textAlign: 'right', fontVariant: ['tabular-nums'] },
  });
