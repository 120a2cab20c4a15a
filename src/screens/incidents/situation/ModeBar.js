import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import {
  colors,
  radius,
  space,
  target,
  Text,
  tones,
  Touchable,
} from '../../../components/index.js';
import { useText } from '../../../context/text.js';

// Each tool shows the mark that it makes.
const MARKS = {
  freehand: 'M3 17C6 5 10 4 10 10S12 22 15 13S20 7 21 9',
  line: 'M3 19L9 8L15 15L21 5',
  polygon: 'M4 9L14 3L21 11L17 20H6Z',
  arrow: 'M4 20L20 4M10 4H20V14',
  text: 'M5 7V4H19V7M12 4V20M9 20H15',
  circle: 'M2.5 12A9.5 9.5 0 1 0 21.5 12A9.5 9.5 0 1 0 2.5 12M12 7V13M12 16.8V17',
};

export const TAPPED_OUT = ['line', 'polygon', 'arrow'];

/** While a shape is being tapped out, it can only become another shape of that sort. */
export function ModeBar({ mode, drafting, onChange }) {
  const { t } = useText();
  return (
    <View role="radiogroup" aria-label={t('draw.tools')} style={styles.bar}>
      {Object.entries(MARKS).map(([name, mark]) => {
        const tone = name === mode ? 'dark' : 'plain';
        return (
          <Touchable
            key={name}
            role="radio"
            label={t(`draw.mode.${name}`)}
            aria-checked={name === mode}
            disabled={drafting && !TAPPED_OUT.includes(name)}
            onPress={() => onChange(name)}
            style={[styles.mode, name === mode && styles.chosen]}
          >
            <Svg width={24} height={24}>
              <Path
                d={mark}
                fill="none"
                stroke={tones[tone].color}
                strokeWidth={2.2}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
            <Text
              variant="label"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {t(`draw.mode.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderRadius: radius.card, backgroundColor: colors.surface },
  mode: {
    flexGrow: 1,
    minHeight: target.main + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingTop: space.xs,
    borderRadius: radius.card,
  },
  chosen: { backgroundColor: colors.cream },
  label: { fontSize: 13 },
});
