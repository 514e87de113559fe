import { buildDateTicks, calculateRoundTicks, createLinearScale, getPlotArea } from './chartScale';
import { listDates } from './time';

const BAR_WIDTH_RATIO = 0.7;
const MAX_BAR_WIDTH = 22;
const MAX_CORNER_RADIUS = 6;
// A gap between narrower columns would be too thin to draw, so those bars touch.
const MIN_SPACED_COLUMN_WIDTH = 2;

function getBarShape(columnWidth) {
  if (columnWidth < MIN_SPACED_COLUMN_WIDTH) {
    return { width: columnWidth, cornerRadius: 0 };
  }
  const width = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  return { width, cornerRadius: Math.min(width / 2, MAX_CORNER_RADIUS) };
}

/** Returns the outline of a bar that is centred on `x` and has rounded top corners. */
function buildBarPath({ x, top, bottom, width, cornerRadius }) {
  const radius = Math.min(cornerRadius, bottom - top);
  const [left, right] = [x - width / 2, x + width / 2];
  const commands = [
    ['M', left, bottom],
    ['V', top + radius],
    ['Q', left, top, left + radius, top],
    ['H', right - radius],
    ['Q', right, top, right, top + radius],
    ['V', bottom],
    ['Z'],
  ];
  return commands
    .map(([name, ...values]) => name + values.map((value) => Number(value.toFixed(2))).join(' '))
    .join('');
}

/**
 * Returns the geometry of the chart of taken against scheduled doses:
 *   plotArea, valueTicks, dateTicks  as in buildLineChart
 *   columns                          `{ date, x }` per day of `period`; `x` is the centre
 *   scheduledPath, takenPath         every bar of the series, as one SVG path
 */
export function buildBarChart({ dailyCounts, period, width, height }) {
  const plotArea = getPlotArea(width, height);
  const dates = listDates(period);
  const maxCount = Math.max(0, ...dailyCounts.map((counts) => counts.scheduledCount));
  const ticks = calculateRoundTicks(0, maxCount);
  const getY = createLinearScale([0, ticks.at(-1)], [plotArea.bottom, plotArea.top]);
  const getX = createLinearScale([-0.5, dates.length - 0.5], [plotArea.left, plotArea.right]);
  const barShape = getBarShape(getX(1) - getX(0));

  const buildSeriesPath = (countName) =>
    dailyCounts
      .filter((counts) => counts[countName] > 0)
      .map((counts) =>
        buildBarPath({
          ...barShape,
          x: getX(dates.indexOf(counts.date)),
          top: getY(counts[countName]),
          bottom: plotArea.bottom,
        }),
      )
      .join('');

  return {
    plotArea,
    valueTicks: ticks.map((value) => ({ value, y: getY(value) })),
    dateTicks: buildDateTicks(dates, plotArea),
    columns: dates.map((date, index) => ({ date, x: getX(index) })),
    scheduledPath: buildSeriesPath('scheduledCount'),
    takenPath: buildSeriesPath('takenCount'),
  };
}
