import compact from 'lodash/compact.js';
import { StyleSheet, View } from 'react-native';
import { distanceM, oppositeDeg } from '../../../domain/geo.js';
import {
  centered,
  colors,
  Icon,
  layouts,
  pill,
  radius,
  space,
  Text,
  Touchable,
} from '../../components/index.js';
import {
  useCamera,
  useHazardView,
  useHazardViewActions,
  useIncident,
  useMapParts,
  usePosition,
  useText,
  useToolActions,
  useTools,
} from '../../context/stores.js';
import { WIND_HOLDS_M } from '../../services/hazards/plumeForm.js';
import { frameAt } from '../../services/hazards/radarLayer.js';
import { isOpen } from '../../stores/map/tools.js';
import { useChipRoom } from '../shared/map/useChipRoom.js';
import { StaleTag, useStale } from './DataAge.js';
import { useFeed } from './useFeed.js';
import { timeOfRun, usePlumeRuns } from './usePlumeRuns.js';
import { weatherWords } from './weatherWords.js';

function Chip({ layer, icon, text, time }) {
  const { layers } = useMapParts();
  const { peek } = useToolActions();
  // Opening a sheet again would empty its form.
  const open = useTools((map) => isOpen(map, layer));
  const { t } = useText();
  const { brief } = useChipRoom();
  const stale = useStale(layer, time);
  const picture = icon || <Icon name={layers[layer].icon} size={20} />;
  const show = () => open || peek(layer);
  if (brief) {
    return (
      <Touchable
        label={stale ? `${text}, ${t('hazards.stale')}` : text}
        style={styles.brief}
        onPress={show}
      >
        {picture}
        {stale && (
          <View style={styles.staleMark}>
            <Icon name="time" size={20} tone="warning" />
          </View>
        )}
      </Touchable>
    );
  }
  return (
    <Touchable style={[styles.chip, icon && styles.pictured]} onPress={show}>
      {picture}
      <Text variant="label" tight style={layouts.shrink}>
        {text}
      </Text>
      <StaleTag layer={layer} time={time} />
    </Touchable>
  );
}

/** Points where the wind blows on the map as it is turned. */
function WindArrow({ fromDeg }) {
  const bearing = useCamera((map) => map.camera.bearing);
  return (
    <View
      style={[styles.arrow, { transform: [{ rotate: `${oppositeDeg(fromDeg) - bearing}deg` }] }]}
    >
      <Icon name="arrow-up" size={22} tone="dark" />
    </View>
  );
}

/** Offline, the last weather can be that of another place. Gives the words that say so. */
function useFarOff(weather) {
  const { t, format } = useText();
  const { currentSite } = useHazardViewActions();
  const describe = () => {
    const site = currentSite();
    const awayM = weather && distanceM(site, weather);
    return (
      awayM > WIND_HOLDS_M &&
      t(`weather.awayFrom.${site.kind}`, { distance: format.distance(awayM) })
    );
  };
  useIncident(describe);
  return usePosition(describe);
}

export function WeatherChip() {
  const text = useText();
  const { t, format } = text;
  const { data, time, absence } = useFeed('weather');
  const farOff = useFarOff(data);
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
      text={compact([windFrom, compact([temperature, rain]).join(' · '), farOff]).join('\n')}
      time={time}
    />
  );
}

export function RadarChip() {
  const { t, format } = useText();
  const { frames, time, absence } = useFeed('radar');
  const shown = frameAt(
    frames,
    useHazardView((view) => view.radarTime),
  );
  const text = absence
    ? t(`hazards.absence.${absence}`)
    : t('radar.chip', { time: format.time(shown.time) });
  return <Chip layer="radar" text={text} time={time} />;
}

export function PlumeChip() {
  const { t } = useText();
  const [oldest] = usePlumeRuns();
  if (!oldest) return null;
  return <Chip layer="plume" text={t('hazards.layer.plume')} time={timeOfRun(oldest)} />;
}

const styles = StyleSheet.create({
  chip: {
    ...pill,
    maxWidth: '100%',
    gap: space.sm,
    paddingHorizontal: space.gap,
  },
  pictured: { paddingLeft: space.sm },
  brief: { ...pill, ...centered },
  staleMark: {
    position: 'absolute',
    top: -1,
    right: -1,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  arrow: {
    ...centered,
    width: 32,
    height: 32,
    borderRadius: radius.pill,
    backgroundColor: colors.cream,
  },
});
