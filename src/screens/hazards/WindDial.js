import range from 'lodash/range.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { normalizeDeg, oppositeDeg, RADIANS } from '../../../domain/geo.js';
import { colors, fonts } from '../../components/index.js';
import { useText } from '../../context/stores.js';
import { followFinger } from './followFinger.js';
import { windCourse } from './weatherWords.js';

const STEP_DEG = 5;
const LETTERS_AT = 38;

/** An arrow that flies with the wind. With `onChange`, a finger turns its tip. */
export function WindDial({ fromDeg, size, onChange }) {
  const text = useText();
  const turn = ({ x, y }) => {
    const towardDeg = normalizeDeg(Math.atan2(x - size / 2, size / 2 - y) / RADIANS);
    onChange(oppositeDeg(Math.round(towardDeg / STEP_DEG) * STEP_DEG));
  };
  return (
    <View
      accessible
      role="img"
      aria-label={fromDeg === null ? text.t('weather.noDirection') : windCourse(fromDeg, text)}
      style={[styles.dial, { width: size, height: size }]}
      {...(onChange && followFinger(turn))}
    >
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Circle r={49} fill={colors.surface} stroke={colors.raised} />
        {range(0, 360, 15)
          .filter((degrees) => degrees % 90)
          .map((degrees) => (
            <Path
              key={degrees}
              d={degrees % 45 ? 'M0-45v3' : 'M0-45v7'}
              stroke={colors.faint}
              transform={`rotate(${degrees})`}
            />
          ))}
        {range(0, 360, 90).map((degrees) => (
          <SvgText
            key={degrees}
            x={LETTERS_AT * Math.sin(degrees * RADIANS)}
            y={4.5 - LETTERS_AT * Math.cos(degrees * RADIANS)}
            fill={colors.cream}
            fontFamily={fonts.bold}
            fontSize={13}
            textAnchor="middle"
          >
            {text.format.compass(degrees)}
          </SvgText>
        ))}
        {fromDeg !== null && (
          <G transform={`rotate(${oppositeDeg(fromDeg)})`}>
            <Path d="M0-29L12-8H3.5V16L9 27L0 23L-9 27L-3.5 16V-8H-12Z" fill={colors.amber} />
          </G>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ dial: { pointerEvents: 'box-only', userSelect: 'none' } });
