import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, layouts, pill, space, Text, Touchable, useDialogs } from '../../components/index.js';
import { useAppearance } from '../../context/appearance.js';
import {
  useMapService,
  useMapServiceActions,
  useNight,
  useOwnMap,
  useText,
} from '../../context/stores.js';
import { ownMapLayer } from '../../services/ownMap/ownMapLayer.js';
import { useChipRoom } from '../shared/map/useChipRoom.js';
import { useMapLayer } from '../shared/map/useMapLayer.js';

/** Draws our own map wherever the base map lacks the zoom or does not come. */
export function OwnMapOverlay() {
  const features = useOwnMap((map) => map.features);
  const night = useNight();
  const description = useMemo(() => features && ownMapLayer(features, night), [features, night]);
  useMapLayer('ownMap', 'ownMap', description);
  return null;
}

/** Says that the map is not the usual one. A tap says why, and asks the map service again. */
export function OwnMapBadge() {
  const { t } = useText();
  const dialogs = useDialogs();
  const { brief } = useChipRoom();
  const { wide } = useAppearance();
  const inView = useOwnMap((map) => map.inView);
  const failing = useMapService((service) => service.failing);
  const { check } = useMapServiceActions();
  if (!inView && !failing) return null;
  const reason = failing ? 'failing' : 'standsIn';
  const text = t(`ownMap.${reason}.chip`);
  // A phone's line is needed for the incident's title.
  const hasRoom = wide && !brief;

  function explain() {
    dialogs.toast(t(`ownMap.${reason}.hint`));
    check();
  }
  return (
    <Touchable label={text} style={styles.chip} onPress={explain}>
      <Icon name={failing ? 'warning' : 'map'} size={20} />
      {hasRoom && (
        <Text variant="label" tight style={layouts.shrink}>
          {text}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { ...pill, maxWidth: '100%', gap: space.sm, paddingHorizontal: space.gap },
});
