import { Row, StatTile } from '../../../components/ui';
import { calculateAdherenceChange, NO_VALUE_TEXT } from '../../../domain/statistics';
import { formatCount } from '../../../domain/text';

/** Returns the tile's `icon`, `value` and spoken `description`. `change` is in percentage points. */
function getTrendText(change, dayCount) {
  const previousPeriod = `the ${dayCount} days before`;
  if (change === null) {
    return { icon: 'chart-line', value: NO_VALUE_TEXT, description: 'nothing to compare yet' };
  }
  if (change === 0) {
    return { icon: 'arrow-right', value: 'Steady', description: `the same as ${previousPeriod}` };
  }
  const [sign, direction] = change > 0 ? ['+', 'up'] : ['−', 'down'];
  const pointCount = Math.abs(change);
  return {
    icon: `arrow-${direction}`,
    value: `${sign}${formatCount(pointCount, 'pt')}`,
    description: `${direction} ${formatCount(pointCount, 'point')} on ${previousPeriod}`,
  };
}

export function ProgressTiles({ statistics }) {
  const { counts, previousCounts, dayCount, streakDayCount } = statistics;
  const trend = getTrendText(calculateAdherenceChange(counts, previousCounts), dayCount);
  return (
    <Row gap="md" isWrapping>
      <StatTile
        icon="fire"
        tone="orange"
        label="Streak"
        value={formatCount(streakDayCount, 'day')}
      />
      <StatTile
        icon={trend.icon}
        tone="violet"
        label="Trend"
        value={trend.value}
        aria-label={`Trend: ${trend.description}`}
      />
    </Row>
  );
}
