import { Path, Svg } from 'react-native-svg';
import { colors } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { Segment, Segments } from './Segments.js';

// Each tool shows the mark that it makes.
const MARKS = {
  freehand: 'M3 17C6 5 10 4 10 10S12 22 15 13S20 7 21 9',
  line: 'M3 19L9 8L15 15L21 5',
  polygon: 'M4 9L14 3L21 11L17 20H6Z',
  arrow: 'M4 20L20 4M10 4H20V14',
  text: 'M5 7V4H19V7M12 4V20M9 20H15',
  circle: 'M2.5 12A9.5 9.5 0 1 0 21.5 12A9.5 9.5 0 1 0 2.5 12M12 7V13M12 16.8V17',
};

const TAPPED_OUT = ['line', 'polygon', 'arrow'];

/** While a shape is being tapped out, it can only become another shape of that sort. */
export function ModeBar({ mode, drafting, onChange }) {
  const { t } = useText();
  return (
    <Segments label={t('draw.tools')}>
      {Object.entries(MARKS).map(([name, mark]) => (
        <Segment
          key={name}
          label={t(`draw.mode.${name}`)}
          chosen={name === mode}
          disabled={drafting && !TAPPED_OUT.includes(name)}
          onPress={() => onChange(name)}
        >
          <Svg width={24} height={24}>
            <Path
              d={mark}
              fill="none"
              stroke={name === mode ? colors.onCream : colors.cream}
              strokeWidth={2.2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </Segment>
      ))}
    </Segments>
  );
}
