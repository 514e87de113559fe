import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { ChartGrid } from './ChartGrid';

function HighlightMarker({ point, color }) {
  const { colors } = useTheme();
  return (
    <Circle
      cx={point.x}
      cy={point.y}
      r={5.5}
      fill={color}
      stroke={colors.surface}
      strokeWidth={1.5}
    />
  );
}

/**
 * Draws the result of buildLineChart. The points at selectedIndex get a guide line and a large
 * marker. When it is null, the last points get the marker.
 */
export function LineChart({ chart, width, height, lineColors, selectedIndex }) {
  const { colors } = useTheme();
  const { plotArea, valueTicks, dateTicks, lines, hasMarkers } = chart;
  const guideX = selectedIndex === null ? null : lines[0].points[selectedIndex].x;

  return (
    <Svg width={width} height={height}>
      <ChartGrid plotArea={plotArea} valueTicks={valueTicks} dateTicks={dateTicks} />
      {guideX !== null && (
        <Line x1={guideX} x2={guideX} y1={0} y2={plotArea.bottom} stroke={colors.outline} />
      )}
      {lines.map(({ label, points, path }, lineIndex) => {
        const color = lineColors[lineIndex];
        return (
          <G key={label}>
            <Path
              testID="chart-line"
              d={path}
              fill="none"
              stroke={color}
              strokeWidth={hasMarkers ? 2 : 1.25}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            {hasMarkers &&
              points.map((point, index) => (
                <Circle key={index} cx={point.x} cy={point.y} r={3} fill={color} />
              ))}
            <HighlightMarker point={points.at(selectedIndex ?? -1)} color={color} />
          </G>
        );
      })}
    </Svg>
  );
}
