import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { colors, fonts, Icon } from '../../components/index.js';

export const ENDING_ICONS = { stop: 'hand-left', edge: 'compass', road: 'walk' };

// Right turns, mirrored for left: the way to go, its tip (x, y, course), and a road not taken.
const ARROWS = {
  straight: { way: 'M24 44V16', tip: [24, 15, 0] },
  slight: { way: 'M17 44V31q0-5 3.5-8.5L28 15', tip: [28, 15, 45] },
  turn: { way: 'M11 44V26q0-9 9-9h12', tip: [33, 17, 90] },
  sharp: { way: 'M12 44V13q0-9 7-2l13 14', tip: [32, 25, 137] },
  keep: { way: 'M24 44v-9q0-6 3.5-11L33 16', tip: [33, 16, 35], other: 'M24 35q0-6-3.5-11L10 9' },
  exit: { way: 'M14 44v-4q0-7 5-12l10-10', tip: [30, 17, 45], other: 'M14 40V6' },
  uturn: { way: 'M36 44V18a10.5 10.5 0 0 0-21 0v12', tip: [15, 31, 180] },
  leaveRoundabout: { way: 'M24 25V16', tip: [24, 14, 0], other: 'M24 26a9 9 0 1 0 .01 0z' },
};
const STROKE = { fill: 'none', strokeWidth: 6, strokeLinecap: 'round', strokeLinejoin: 'round' };

function Arrow({ way, tip: [x, y, course], other, mirrored }) {
  return (
    <G transform={mirrored ? 'translate(48 0) scale(-1 1)' : 'scale(1 1)'}>
      {other && <Path d={other} stroke={colors.raised} {...STROKE} />}
      <Path d={way} stroke={colors.cream} {...STROKE} />
      <Path
        d="M0-13 10.5 2h-21z"
        fill={colors.cream}
        transform={`translate(${x} ${y}) rotate(${course})`}
      />
    </G>
  );
}

// It shows no way out, since that depends on the side of the road that a country drives on.
function Roundabout({ exit }) {
  return (
    <G>
      <Circle cx={24} cy={20} r={15} stroke={colors.cream} {...STROKE} strokeWidth={5} />
      <Path d="M24 36v8" stroke={colors.cream} {...STROKE} />
      {exit && (
        <Text
          x={24}
          y={27}
          fill={colors.cream}
          fontFamily={fonts.heavy}
          fontSize={20}
          textAnchor="middle"
        >
          {exit}
        </Text>
      )}
    </G>
  );
}

export function ManeuverIcon({ maneuver: { type, exit, ending }, size }) {
  if (type === 'arrive') return <Icon name={ENDING_ICONS[ending] ?? 'flag'} size={size} />;
  const arrow = ARROWS[type.replace(/Left|Right/, '')];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      {arrow ? <Arrow {...arrow} mirrored={type.endsWith('Left')} /> : <Roundabout exit={exit} />}
    </Svg>
  );
}
