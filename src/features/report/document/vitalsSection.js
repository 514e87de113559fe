import { html } from '../../../domain/htmlTemplate';
import { formatCount } from '../../../domain/text';
import { getDatePart } from '../../../domain/time';
import { formatVitalReading, VITAL_METRICS } from '../../../domain/vitals';
import { renderNote } from './blocks';
import { renderChartPanel, renderLineChart } from './charts';

function listFigures({ metric, summary, unit }, today, formatter) {
  const addDate = (label, reading) => [
    `${label}, ${formatter.formatDate(getDatePart(reading.measuredLocalDateTime), today)}`,
    reading,
  ];
  const figures = [
    addDate('Latest', summary.latest),
    addDate('Lowest', summary.lowest),
    addDate('Highest', summary.highest),
    ['Average', summary.average],
    ['Average before noon', metric === 'bp' && summary.averageBeforeNoon],
    ['Average after noon', metric === 'bp' && summary.averageAfterNoon],
  ];
  return (summary.readingCount === 1 ? figures.slice(0, 1) : figures)
    .filter(([, values]) => values)
    .map(([label, values]) => [label, formatVitalReading(values, unit, formatter)]);
}

export function renderVitalBlocks({ vitals, period, today }, formatter) {
  if (vitals.length === 0) {
    return [renderNote('No readings in this period.')];
  }
  return vitals.map((vital) => {
    const readingCountText = formatCount(vital.summary.readingCount, 'reading');
    return renderChartPanel(
      html`${VITAL_METRICS[vital.metric].label} <span class="muted">${readingCountText}</span>`,
      listFigures(vital, today, formatter),
      renderLineChart(vital, period, formatter),
    );
  });
}
