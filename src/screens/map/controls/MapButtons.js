import { StyleSheet, View } from 'react-native';
import { IconButton, space, target, useDialogs } from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import {
  useCamera,
  useCameraActions,
  useCameraStore,
  useDevice,
  usePositionActions,
  usePositionStore,
  useText,
} from '../../../context/stores.js';
import { hindranceOf, isSetting } from '../../../stores/map/position.js';
import { useMapMargins } from '../../shared/map/useMapMargins.js';
import { NorthButton } from './NorthButton.js';

const STREET_ZOOM = 16;
const STEP = target.main + space.sm;

function LocateButton() {
  const { t } = useText();
  const cameraStore = useCameraStore();
  const { setFollowing } = useCameraActions();
  const positionActions = usePositionActions();
  const position = usePositionStore();
  const { choose, inform, toast, attempt } = useDialogs();
  const { location } = useDevice();
  const following = useCamera((state) => state.following);

  async function explain(hindrance) {
    const words = { title: t('map.noPosition.title'), message: t(`map.noPosition.${hindrance}`) };
    const options = [{ value: true, icon: 'open-outline', label: t('map.noPosition.settings') }];
    if (!isSetting(hindrance)) await inform(words);
    else if (await choose({ ...words, options }))
      await attempt(() => location.openSettings(hindrance));
  }

  async function locate() {
    await positionActions.request();
    const hindrance = hindranceOf(position.getState());
    if (hindrance) return explain(hindrance);
    if (!position.getState().fix) toast(t('map.waitingForPosition'));
    const { camera } = cameraStore.getState();
    return setFollowing(true, { zoom: Math.max(camera.zoom, STREET_ZOOM) });
  }

  return (
    <IconButton
      overMap
      icon="locate"
      variant={following ? 'primary' : 'dark'}
      label={t('map.locate')}
      onPress={locate}
    />
  );
}

/** Where a sheet leaves little of the map, the zoom buttons give way first. */
export function MapButtons() {
  const { t } = useText();
  const { wide } = useAppearance();
  const { right } = useMapMargins();
  const { zoomBy } = useCameraActions();
  const cover = useCamera((map) => map.cover);
  const height = useCamera((map) => map.size.height);
  const room = (height - cover.top - cover.bottom - space.gap) / STEP;
  return (
    <View style={[styles.buttons, { right, bottom: cover.bottom + (wide ? 0 : space.gap) }]}>
      {room >= 2 && <NorthButton />}
      {room >= 4 && (
        <>
          <IconButton
            overMap
            repeats
            icon="add"
            label={t('map.zoomIn')}
            onPress={() => zoomBy(1)}
          />
          <IconButton
            overMap
            repeats
            icon="remove"
            label={t('map.zoomOut')}
            onPress={() => zoomBy(-1)}
          />
        </>
      )}
      {room >= 1 && <LocateButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', gap: space.sm, pointerEvents: 'box-none' },
});
