import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { formatPoint } from '../../../domain/coordinates.js';
import { distanceM } from '../../../domain/geo.js';
import { coordinateAt, freeMiddle } from '../../../domain/viewport.js';
import { Button, colors, Notice, Sheet, Text, useBackButton } from '../../components/index.js';
import {
  useCamera,
  useCameraActions,
  useDevice,
  useText,
  useToolActions,
} from '../../context/stores.js';
import { pinPlace } from '../../services/map/place.js';
import { SearchPanel } from '../search/SearchPanel.js';
import { MapTop } from '../shared/map/MapTop.js';
import { useMapGestures } from '../shared/map/toolHooks.js';
import { SearchButton } from './controls/SearchButton.js';
import { AT_ADDRESS_M, useNearestAddress } from './place/useNearestAddress.js';

const HOUSE_ZOOM = 16.5;
const CROSSHAIR = 64;

function Crosshair({ x, y }) {
  return (
    <View
      aria-hidden
      style={[styles.crosshair, { left: x - CROSSHAIR / 2, top: y - CROSSHAIR / 2 }]}
    >
      <Svg width={CROSSHAIR} height={CROSSHAIR} viewBox="-32 -32 64 64">
        {[
          [colors.paper, 6],
          [colors.red, 3],
        ].map(([color, width]) => (
          <G key={color} stroke={color} strokeWidth={width} strokeLinecap="round" fill="none">
            <Circle r={17} />
            <Path d="M0-28V-10M0 28V10M-28 0H-10M28 0H10M0 0h.01" />
          </G>
        ))}
      </Svg>
    </View>
  );
}

/** Lets the user name a place, by the crosshair or by search. */
export function PickPoint({ title, initial, onPick }) {
  const { t } = useText();
  const device = useDevice();
  const { moveTo, focus, isAimedAt, view } = useCameraActions();
  const { closeTool } = useToolActions();
  const camera = useCamera((state) => state.camera);
  const size = useCamera((state) => state.size);
  const cover = useCamera((state) => state.cover);
  const [searching, setSearching] = useState(false);
  const [found, setFound] = useState(null);

  const middle = freeMiddle(size, cover);
  const chosen = isAimedAt(found) ? found : null;
  const point = chosen ?? coordinateAt({ ...camera, ...size }, middle);
  const { address, near } = useNearestAddress(point);

  useEffect(() => {
    if (initial) moveTo({ center: initial, zoom: Math.max(view().zoom, HOUSE_ZOOM - 1) });
  }, [initial, moveTo, view]);
  // The form that asks for the point may have left the keyboard over this sheet's button.
  useEffect(() => void Keyboard.dismiss(), []);

  const aim = (center) => moveTo({ center });
  useMapGestures({ onPress: aim, onLongPress: aim });
  useBackButton(searching, () => setSearching(false));

  function aimAtResult(place) {
    moveTo({ center: place, zoom: HOUSE_ZOOM });
    setFound(place);
    setSearching(false);
  }

  function confirm() {
    const spot = isAimedAt(initial) ? initial : focus();
    const there = address && distanceM(spot, address) <= AT_ADDRESS_M;
    onPick(isAimedAt(found) ? found : pinPlace(spot, there ? address.label : undefined));
    device.haptics.tap();
  }

  if (searching) return <SearchPanel onChoose={aimAtResult} onClose={() => setSearching(false)} />;
  const footer = <Button icon="checkmark" label={t('pick.confirm')} onPress={confirm} />;
  return (
    <>
      <Crosshair {...middle} />
      <MapTop replace>
        <SearchButton onPress={() => setSearching(true)} />
      </MapTop>
      <Sheet
        title={title ?? t('pick.title')}
        subtitle={t('pick.hint')}
        onClose={closeTool}
        footer={footer}
      >
        <Text variant="heading" numberOfLines={1} aria-live="polite">
          {chosen?.title ?? near ?? formatPoint(point)}
        </Text>
        {chosen?.unknownNumber ? (
          <Notice message={t('search.unknownNumber', { number: chosen.unknownNumber })} />
        ) : null}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ crosshair: { position: 'absolute', pointerEvents: 'none' } });
