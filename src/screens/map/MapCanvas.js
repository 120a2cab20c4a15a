import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppStore, useServices } from '../../context/services.js';
import { useText } from '../../context/text.js';
import { overlaysOf } from '../../services/map/overlays.js';
import { pinPlace } from '../../services/map/place.js';
import { PASSING, topTool } from '../../stores/map/tools.js';

// A tap beside them closes these sheets, since they hold nothing that could be lost.
const LIGHT_SHEETS = ['place', ...PASSING];

/** The home screen's map view, tied to the stores. */
export function MapCanvas(viewProps) {
  const { device, map, drawn } = useServices();
  const { t } = useText();
  const safeArea = useSafeAreaInsets();
  const descriptions = useAppStore('drawn', (state) => state.descriptions);
  const gesturesTaken = useAppStore('drawn', (state) => state.gesturesTaken);
  const { attach, cameraMoved, closeTool, peek, view } = map.getState();
  const [initialCamera] = useState(view);

  function onPress(at) {
    Keyboard.dismiss();
    if (drawn.getState().touch('onPress', at)) return;
    if (LIGHT_SHEETS.includes(topTool(map.getState())?.name)) closeTool();
  }

  function onLongPress(at) {
    if (drawn.getState().touch('onLongPress', at)) return;
    device.haptics.tap();
    peek('place', { place: pinPlace(at) });
  }

  return (
    <device.MapView
      {...viewProps}
      ref={attach}
      label={t('map.title')}
      initialCamera={initialCamera}
      overlays={overlaysOf(descriptions)}
      safeArea={safeArea}
      interactive
      rotates
      doubleTapZooms={!gesturesTaken}
      onCamera={cameraMoved}
      onPress={onPress}
      onLongPress={onLongPress}
    />
  );
}
