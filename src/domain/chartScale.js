const ROUND_STEP_MULTIPLIERS = [1, 2, 5, 10];

function removeFloatingPointError(value) {
  return Number(value.toPrecision(12));
}

/**
 * Returns at least two ascending ticks that enclose min and max. Their step is 1, 2 or 5 times a
 * power of ten, at least minStep, and divides the range into at most intervalCount parts.
 */
export function calculateRoundTicks(min, max, { intervalCount = 4, minStep = 1 } = {}) {
  const exactStep = removeFloatingPointError(Math.max((max - min) / intervalCount, minStep));
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const step = ROUND_STEP_MULTIPLIERS.map((multiplier) =>
    removeFloatingPointError(multiplier * magnitude),
  ).find((roundStep) => roundStep >= exactStep);

  const firstIndex = Math.floor(removeFloatingPointError(min / step));
  const lastIndex = Math.max(Math.ceil(removeFloatingPointError(max / step)), firstIndex + 1);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    removeFloatingPointError((firstIndex + index) * step),
  );
}

/** Returns the function that maps a value in the domain to a coordinate in the range. */
export function createLinearScale([domainStart, domainEnd], [rangeStart, rangeEnd]) {
  return (value) =>
    rangeStart + ((value - domainStart) / (domainEnd - domainStart)) * (rangeEnd - rangeStart);
}

/** Returns the edges of the part of a chart that is inside its axis labels. */
export function getPlotArea(width, height) {
  return { left: 36, right: width, top: 8, bottom: height - 24 };
}

/** Returns `{ date, x, anchor }` for the first, middle and last of `dates`, in equal columns. */
export function buildDateTicks(dates, { left, right }) {
  const middleIndex = Math.floor(dates.length / 2);
  const getX = createLinearScale([0, dates.length], [left, right]);
  return [
    { date: dates[0], x: left, anchor: 'start' },
    { date: dates[middleIndex], x: getX(middleIndex + 0.5), anchor: 'middle' },
    { date: dates.at(-1), x: right, anchor: 'end' },
  ];
}
