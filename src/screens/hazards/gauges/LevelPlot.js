import { Fragment } from 'react';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';
import { colors, fonts } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';

const LABEL = { fill: colors.muted, fontFamily: fonts.regular, fontSize: 12 };

// The first point is drawn to as well, so that a lone reading shows as a dot.
const lineOf = (run) =>
  `M${run[0].x} ${run[0].y}${run.map(({ x, y }) => `L${x.toFixed(1)} ${y.toFixed(1)}`).join('')}`;

export function LevelPlot({ chart, box, unit, width, height, marked }) {
  const { format, language } = useText();
  const nameOf = (at) =>
    new Date(at).getHours()
      ? format.time(at)
      : new Date(at).toLocaleDateString(language, { weekday: 'short' });
  return (
    <Svg width={width} height={height}>
      <SvgText {...LABEL} x={box.left - 6} y={box.top - 12} textAnchor="end">
        {unit}
      </SvgText>
      {chart.levelTicks.map(({ value, y }) => (
        <Fragment key={value}>
          <Line x1={box.left} x2={box.right} y1={y} y2={y} stroke={colors.hairline} />
          <SvgText {...LABEL} x={box.left - 6} y={y + 4} textAnchor="end">
            {format.number(value, 1)}
          </SvgText>
        </Fragment>
      ))}
      {chart.timeTicks.map(({ at, x }) => (
        <Fragment key={at}>
          <Line x1={x} x2={x} y1={box.top} y2={box.bottom + 4} stroke={colors.hairline} />
          <SvgText {...LABEL} x={Math.min(x, width - 17)} y={box.bottom + 17} textAnchor="middle">
            {nameOf(at)}
          </SvgText>
        </Fragment>
      ))}
      {chart.runs.map((run) => (
        <Fragment key={run[0].at}>
          <Path
            d={`${lineOf(run)}V${box.bottom}H${run[0].x}Z`}
            fill={colors.water}
            fillOpacity={0.25}
          />
          <Path
            d={lineOf(run)}
            fill="none"
            stroke={colors.blue}
            strokeWidth={run.length > 1 ? 2.5 : 6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Fragment>
      ))}
      <Line
        x1={marked.x}
        x2={marked.x}
        y1={box.top}
        y2={box.bottom}
        stroke={colors.cream}
        strokeDasharray="3 3"
      />
      {marked.cm !== null && (
        <Circle
          cx={marked.x}
          cy={marked.y}
          r={5}
          fill={colors.cream}
          stroke={colors.surface}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}
