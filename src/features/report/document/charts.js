import { buildBarChart } from '../../../domain/barChart';
import { html } from '../../../domain/htmlTemplate';
import { buildLineChart } from '../../../domain/lineChart';

const CHART_SIZE = { width: 440, height: 116 };

// Distances to the text baseline, from a grid line and from the bottom of the plot area.
const VALUE_LABEL_OFFSET = 3;
const DATE_LABEL_OFFSET = 15;

function renderChart({ plotArea, valueTicks, dateTicks }, formatter, marks) {
  const { left, right, bottom } = plotArea;
  const valueAxis = valueTicks.map(
    ({ value, y }) =>
      html`<path class="grid" d="M${left} ${y}H${right}" /><text y="${y + VALUE_LABEL_OFFSET}"
          >${formatter.formatNumber(value)}</text
        >`,
  );
  const dateAxis = dateTicks.map(({ date, x, anchor }) => {
    const label = formatter.formatShortDateWithYear(date);
    const y = bottom + DATE_LABEL_OFFSET;
    return html`<text x="${x}" y="${y}" text-anchor="${anchor}">${label}</text>`;
  });
  const viewBox = `0 0 ${CHART_SIZE.width} ${CHART_SIZE.height}`;
  return html`<svg class="chart" viewBox="${viewBox}">${[valueAxis, dateAxis, marks]}</svg>`;
}

/** Each of `items` is `{ label, className }`. `swatchPath` is drawn in each item's style. */
function renderLegend(items, swatchPath) {
  const entries = items.map(
    ({ label, className }) =>
      html`<svg viewBox="0 0 16 8"><path class="${className}" d="${swatchPath}" /></svg>${label}`,
  );
  return html`<div class="legend">${entries}</div>`;
}

export function renderBarChart(dailyCounts, period, formatter) {
  const chart = buildBarChart({ dailyCounts, period, ...CHART_SIZE });
  const series = [
    { label: 'Scheduled', className: 'scheduled', path: chart.scheduledPath },
    { label: 'Taken', className: 'taken', path: chart.takenPath },
  ];
  const marks = series.map(
    ({ className, path }) => html`<path class="${className}" d="${path}" />`,
  );
  return [renderChart(chart, formatter, marks), renderLegend(series, 'M8 0h8v8h-8z')];
}

export function renderLineChart({ metric, readings, unit }, period, formatter) {
  const chart = buildLineChart({ metric, readings, unit, period, ...CHART_SIZE });
  const series = chart.lines.map((line, index) => ({
    ...line,
    className: index === 0 ? 'line' : 'line secondary',
  }));
  const marks = series.map(({ className, path, points }) => [
    html`<path class="${className}" d="${path}" />`,
    chart.hasMarkers &&
      points.map(({ x, y }) => html`<circle class="${className}" cx="${x}" cy="${y}" r="1.8" />`),
  ]);
  return [
    renderChart(chart, formatter, marks),
    series.length > 1 && renderLegend(series, 'M0 4h16'),
  ];
}

/** A chart beside its figures. Each of `figures` is `[label, value]`. */
export function renderChartPanel(title, figures, chart) {
  const items = figures.map(
    ([label, value]) =>
      html`<dt>${label}</dt>
        <dd>${value}</dd>`,
  );
  return html`<div class="panel">
    <div class="figures">
      <h3>${title}</h3>
      <dl>${items}</dl>
    </div>
    <figure>${chart}</figure>
  </div>`;
}
