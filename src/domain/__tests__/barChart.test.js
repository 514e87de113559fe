import { buildBarChart } from '../barChart';
import { getPeriod } from '../time';

// The plot area is then 270 wide from x=36, and 100 high from y=8.
function buildChart(dayCount, dailyCounts) {
  const period = getPeriod('2027-01-12', dayCount);
  return buildBarChart({ dailyCounts, period, width: 306, height: 132 });
}

it('uses whole numbers on the value axis', () => {
  const { valueTicks } = buildChart(7, [{ date: '2027-01-12', scheduledCount: 1, takenCount: 1 }]);

  expect(valueTicks).toEqual([
    { value: 0, y: 108 },
    { value: 1, y: 8 },
  ]);
});

it('has a column for each day without doses', () => {
  expect(buildChart(30, []).columns).toHaveLength(30);
});

it('draws no taken bar for a day without a taken dose', () => {
  const { takenPath } = buildChart(7, [{ date: '2027-01-12', scheduledCount: 2, takenCount: 0 }]);

  expect(takenPath).toBe('');
});

it('fills the whole column to the taken count when it is too narrow for a gap', () => {
  const { takenPath } = buildChart(270, [{ date: '2027-01-12', scheduledCount: 4, takenCount: 1 }]);

  expect(takenPath).toBe('M305 108V83Q305 83 305 83H306Q306 83 306 83V108Z');
});
