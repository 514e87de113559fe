import { G, Line, Text as SvgText } from 'react-native-svg';

import { useFormatter } from '../../contexts/FormatterContext';
import { useTheme } from '../../contexts/ThemeContext';

// Distances to the text baseline, from a grid line and from the bottom of the plot area.
const VALUE_LABEL_OFFSET = 4;
const DATE_LABEL_OFFSET = 20;

function AxisLabel(props) {
  const { colors, typography } = useTheme();
  const { fontFamily, fontSize } = typography.small;
  return <SvgText fill={colors.textMuted} fontFamily={fontFamily} fontSize={fontSize} {...props} />;
}

/**
 * The dashed grid and the axis labels, for use inside an <Svg>. `valueTicks` are `{ value, y }`.
 * `plotArea` and `dateTicks` come from getPlotArea and buildDateTicks.
 */
export function ChartGrid({ plotArea, valueTicks, dateTicks }) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  return (
    <G>
      {valueTicks.map(({ value, y }) => (
        <G key={value}>
          <Line
            x1={plotArea.left}
            x2={plotArea.right}
            y1={y}
            y2={y}
            stroke={colors.separator}
            strokeDasharray="4 4"
          />
          <AxisLabel x={0} y={y + VALUE_LABEL_OFFSET}>
            {formatter.formatNumber(value)}
          </AxisLabel>
        </G>
      ))}
      {dateTicks.map(({ date, x, anchor }) => (
        <AxisLabel key={x} x={x} y={plotArea.bottom + DATE_LABEL_OFFSET} textAnchor={anchor}>
          {formatter.formatShortDate(date)}
        </AxisLabel>
      ))}
    </G>
  );
}
