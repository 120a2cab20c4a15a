import { useEffect, useState } from 'react';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { colors, fonts } from '../../components/index.js';
import { useDevice } from '../../context/stores.js';

/**
 * A needle that points at the destination. While the vehicle moves, "ahead" is its course, since a
 * compass is of little use inside a cab.
 */
export function BearingDial({ degrees, courseDeg, size }) {
  const { compass } = useDevice();
  const [compassDeg, setCompassDeg] = useState(0);
  useEffect(() => compass.watch((heading) => setCompassDeg(Math.round(heading))), [compass]);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-32 -32 64 64">
      <G transform={`rotate(${-(courseDeg ?? compassDeg)})`}>
        <Circle r={26} fill="none" stroke={colors.raised} strokeWidth={3} />
        <Circle cy={-25} r={7} fill={colors.surface} />
        <Text
          y={-21}
          fill={colors.cream}
          fontFamily={fonts.heavy}
          fontSize={12}
          textAnchor="middle"
        >
          N
        </Text>
        <Path d="M0-19 12 14 0 7-12 14z" fill={colors.amber} transform={`rotate(${degrees})`} />
      </G>
    </Svg>
  );
}
