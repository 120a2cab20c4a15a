import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { inkOf } from '../../../../domain/situation/inks.js';
import { colors } from '../../../components/index.js';
import { useMapLook } from '../../../context/stores.js';

/** A line under a moving finger. It is drawn over the map, so the map has nothing to redraw. */
export function Outline({ spots, color, closed, unfinished }) {
  const ink = useMapLook(({ night }) => inkOf(color)[night ? 'night' : 'day']);
  return (
    <View style={styles.over}>
      <Svg width="100%" height="100%">
        <Path
          d={`M${spots.map(({ x, y }) => `${x} ${y}`).join('L')}${closed ? 'Z' : ''}`}
          fill={closed ? ink : 'none'}
          fillOpacity={0.18}
          stroke={ink}
          strokeWidth={closed ? 3 : 4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={unfinished ? [7, 9] : undefined}
        />
        {unfinished &&
          spots.map(({ x, y }, nth) => (
            <Circle
              key={nth}
              cx={x}
              cy={y}
              r={7}
              fill={colors.paper}
              stroke={ink}
              strokeWidth={3}
            />
          ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  over: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
