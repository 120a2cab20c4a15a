import compact from 'lodash/compact.js';
import { StyleSheet, View } from 'react-native';
import { oppositeDeg } from '../../../domain/plume.js';
import { colors, floating, Icon, radius, space, Text, Touchable } from '../../components/index.js';
import { useAppStore } from '../../context/services.js';
import { useText } from '../../context/text.js';
import { frameAt } from '../../services/hazards/radarLayer.js';
import { StaleTag } from './DataAge.js';
import { LAYER_ICONS } from './layerIcons.js';
import { useFeed } from './useFeed.js';
import { timeOfRun, usePlumeRuns } from './usePlumeRuns.js';
import { weatherWords } from './weatherWords.js';

function Chip({ layer, icon, text, time, onPress }) {
  const peek = useAppStore('map', (map) => map.peek);
  return (
    <Touchable style={styles.chip} onPress={onPress ?? (() => peek(layer))}>
      {icon || <Icon name={LAYER_ICONS[layer]} size={20} />}
      <Text variant="label" style={styles.text}>
        {text}
      </Text>
      <StaleTag layer={layer} time={time} />
    </Touchable>
  );
}

/** Points where the wind blows on the map as it is turned. */
function WindArrow({ fromDeg }) {
  const bearing = useAppStore('map', (map) => map.camera.bearing);
  return (
    <View
      style={[styles.arrow, { transform: [{ rotate: `${oppositeDeg(fromDeg) - bearing}deg` }] }]}
    >
      <Icon name="arrow-up" size={22} tone="dark" />
    </View>
  );
}

function WeatherChip() {
  const text = useText();
  const { t, format } = text;
  const { data, time, absence } = useFeed('weather');
  if (absence) return <Chip layer="weather" text={t(`hazards.absence.${absence}`)} />;
  const { wind, temperature, rain } = weatherWords(data, text);
  const blows = wind && data.windDirDeg !== null;
  const windFrom = blows
    ? t('weather.windFrom', { speed: wind, from: format.compass(data.windDirDeg) })
    : wind;
  return (
    <Chip
      layer="weather"
      icon={blows && <WindArrow fromDeg={data.windDirDeg} />}
      text={compact([windFrom, compact([temperature, rain]).join(' · ')]).join('\n')}
      time={time}
    />
  );
}

function RadarChip() {
  const { t, format } = useText();
  const { frames, time, absence } = useFeed('radar');
  const shown = frameAt(
    frames,
    useAppStore('hazardView', (view) => view.radarTime),
  );
  const text = absence
    ? t(`hazards.absence.${absence}`)
    : t('radar.chip', { time: format.time(shown.time) });
  return <Chip layer="radar" text={text} time={time} />;
}

function PlumeChip() {
  const { t } = useText();
  const openTool = useAppStore('map', (map) => map.openTool);
  const [oldest] = usePlumeRuns();
  if (!oldest) return null;
  return (
    <Chip
      layer="plume"
      text={t('hazards.layer.plume')}
      time={timeOfRun(oldest)}
      onPress={() => openTool('plume')}
    />
  );
}

export function HazardChips() {
  const layers = useAppStore('map', (map) => map.layers);
  return (
    <>
      {layers.weather && <WeatherChip />}
      {layers.radar && <RadarChip />}
      {layers.plume && <PlumeChip />}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...floating,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gap,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1 },
  arrow: {
    width: 32,
    height: 32,
    marginLeft: -space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.cream,
  },
});
