import { buildDateTicks, calculateRoundTicks, createLinearScale, getPlotArea } from './chartScale';
import { getEndOfDay, getStartOfDay, listDates } from './time';
import { toDisplayValue, VITAL_METRICS } from './vitals';

// Keeps the marker of a reading at 23:59 on the last day inside the chart.
const MARKER_INSET = 6;
const MIN_WIDTH_PER_MARKER = 7;
// The axis spans at least this share of the values, so that a tiny change is not drawn as a cliff.
const MIN_RELATIVE_SPAN = 0.03;
const VERTICAL_DISTANCE_WEIGHT = 0.1;

// Parsing as UTC gives every day the same width, also across a DST transition.
function getWallClockMs(localDateTime) {
  return Date.parse(`${localDateTime}:00Z`);
}

function calculateValueTicks(values, unit, maxValue) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const padding = Math.max(0, max * MIN_RELATIVE_SPAN - (max - min)) / 2;
  return calculateRoundTicks(min - padding, Math.min(max + padding, maxValue), {
    intervalCount: 5,
    minStep: unit.fractionDigits === 0 ? 1 : 0.1,
  });
}

function buildPath(points) {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

/**
 * Returns the geometry of a chart of one or more `readings` of `metric`, given in time order:
 *   plotArea    `{ left, right, top, bottom }`
 *   valueTicks  `{ value, y }`, in `unit`
 *   dateTicks   `{ date, x, anchor }`
 *   lines       `{ label, points, path }` per series; `points[i]` is the `{ x, y }` of `readings[i]`
 *   hasMarkers  false when there are too many points to mark each one
 */
export function buildLineChart({ metric, readings, unit, period, width, height }) {
  const { series } = VITAL_METRICS[metric];
  const plotArea = getPlotArea(width, height);
  const valuesBySeries = series.map(({ field }) =>
    readings.map((reading) => toDisplayValue(reading[field], unit)),
  );
  const maxValue = toDisplayValue(series[0].max, unit);
  const ticks = calculateValueTicks(valuesBySeries.flat(), unit, maxValue);
  const getY = createLinearScale([ticks[0], ticks.at(-1)], [plotArea.bottom, plotArea.top]);
  const getX = createLinearScale(
    [getStartOfDay(period.startDate), getEndOfDay(period.endDate)].map(getWallClockMs),
    [plotArea.left + MARKER_INSET, plotArea.right - MARKER_INSET],
  );

  return {
    plotArea,
    valueTicks: ticks.map((value) => ({ value, y: getY(value) })),
    dateTicks: buildDateTicks(listDates(period), plotArea),
    lines: series.map(({ label }, seriesIndex) => {
      const points = readings.map((reading, index) => ({
        x: getX(getWallClockMs(reading.measuredLocalDateTime)),
        y: getY(valuesBySeries[seriesIndex][index]),
      }));
      return { label, points, path: buildPath(points) };
    }),
    hasMarkers: readings.length * MIN_WIDTH_PER_MARKER <= plotArea.right - plotArea.left,
  };
}

/**
 * Returns the index of the reading nearest to a touch. The vertical distance has a small weight, so
 * that it decides only between readings taken at almost the same time.
 */
export function findNearestReadingIndex({ lines }, { x, y }) {
  const getDistance = (point) =>
    Math.abs(point.x - x) + Math.abs(point.y - y) * VERTICAL_DISTANCE_WEIGHT;
  const distances = lines[0].points.map((_, index) =>
    Math.min(...lines.map(({ points }) => getDistance(points[index]))),
  );
  return distances.lastIndexOf(Math.min(...distances));
}
