import { calculateAdherence } from '../../../domain/adherence';
import { html } from '../../../domain/htmlTemplate';
import { getInactiveReason } from '../../../domain/report';
import { ADHERENCE_DEFINITION, formatAdherence } from '../../../domain/statistics';
import { getDatePart } from '../../../domain/time';
import { renderNote, renderTables } from './blocks';
import { renderBarChart, renderChartPanel } from './charts';
import { renderMedicineName } from './medicinesSection';

const COUNT_NAMES_BY_LABEL = [
  ['Taken', 'takenCount'],
  ['Skipped', 'skippedCount'],
  ['Missed', 'missedCount'],
];

const MISSED_DEFINITION = 'A dose counts as missed when nothing was logged within 12 hours.';

function defineNumericColumn(label, widthPercent, renderCell) {
  return { label, widthPercent, isNumeric: true, renderCell };
}

export function renderAdherenceBlocks({ adherence, period, today }, formatter) {
  const { counts, dailyCounts, breakdown } = adherence;
  if (counts.scheduledCount === 0) {
    return [renderNote('No scheduled doses in this period.')];
  }
  const panel = renderChartPanel(
    `Overall ${formatAdherence(calculateAdherence(counts))}`,
    COUNT_NAMES_BY_LABEL.map(([label, countName]) => [label, counts[countName]]),
    renderBarChart(dailyCounts, period, formatter),
  );
  const columns = [
    {
      label: 'Medicine, lowest adherence first',
      widthPercent: 56,
      renderCell: ({ medicine }) =>
        renderMedicineName(medicine, getInactiveReason(medicine, today)),
    },
    ...COUNT_NAMES_BY_LABEL.map(([label, countName]) =>
      defineNumericColumn(label, 10, (item) => item.counts[countName]),
    ),
    defineNumericColumn(
      'Adherence',
      14,
      (item) => html`<b>${formatAdherence(calculateAdherence(item.counts))}</b>`,
    ),
  ];
  return [
    [renderNote(`${ADHERENCE_DEFINITION} ${MISSED_DEFINITION}`), panel],
    ...renderTables(columns, breakdown),
  ];
}

export function renderAsNeededBlocks({ extraDoseTotals, medicines }, formatter) {
  if (extraDoseTotals.length === 0) {
    return [renderNote('No as-needed or extra doses in this period.')];
  }
  // The strength is the one that each dose recorded, which may differ from today's.
  const rows = medicines.flatMap(({ id, name }) =>
    extraDoseTotals.filter((total) => total.medicineId === id).map((total) => ({ ...total, name })),
  );
  const { formatDoseAmount, formatShortDateWithYear } = formatter;
  const columns = [
    { label: 'Medicine', widthPercent: 36, renderCell: (row) => renderMedicineName(row) },
    defineNumericColumn('Doses', 8, (row) => html`<b>${row.doseCount}</b>`),
    defineNumericColumn('Days used', 12, (row) => row.dayCount),
    defineNumericColumn('Total', 14, (row) => formatDoseAmount(row.totalAmount, row.doseUnit)),
    defineNumericColumn('Most in a day', 15, (row) =>
      formatDoseAmount(row.maxDailyAmount, row.doseUnit),
    ),
    defineNumericColumn('Last in period', 15, (row) =>
      formatShortDateWithYear(getDatePart(row.lastTakenLocalDateTime)),
    ),
  ];
  return renderTables(columns, rows);
}
