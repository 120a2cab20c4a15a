import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { acceptTap } from '../../components/index.js';
import {
  useCameraActions,
  useDevice,
  useDrawn,
  useDrawnActions,
  useText,
  useToolActions,
  useToolStore,
} from '../../context/stores.js';
import { groupsOf } from '../../services/map/descriptions.js';
import { pinPlace } from '../../services/map/place.js';
import { topTool } from '../../stores/map/tools.js';
import { TOOLS } from './tools.js';

/** The home screen's map view, tied to the stores. */
export function MapCanvas(viewProps) {
  const device = useDevice();
  const toolStore = useToolStore();
  const drawnActions = useDrawnActions();
  const { t } = useText();
  const safeArea = useSafeAreaInsets();
  const descriptions = useDrawn((state) => state.descriptions);
  const gesturesTaken = useDrawn((state) => state.gesturesTaken);
  const { attach, cameraMoved, keepInView, pointOf, view } = useCameraActions();
  const { closeTool, peek } = useToolActions();
  const [initialCamera] = useState(view);

  /** Whether anything on the map took the touch. A sheet that it opens does not hide it. */
  function touch(gesture, at) {
    const before = toolStore.getState();
    const taken = drawnActions.touch(gesture, at);
    if (!gesturesTaken && toolStore.getState() !== before) keepInView(at);
    return taken;
  }

  function onPress(at) {
    if (!acceptTap(pointOf(at))) return;
    Keyboard.dismiss();
    if (touch('onPress', at)) return;
    const open = TOOLS[topTool(toolStore.getState())?.name];
    if (open?.passing || open?.closesOnTap) closeTool();
  }

  function onLongPress(at) {
    if (touch('onLongPress', at)) return;
    device.haptics.tap();
    peek('place', { place: pinPlace(at) });
  }

  return (
    <device.MapView
      {...viewProps}
      ref={attach}
      label={t('map.title')}
      initialCamera={initialCamera}
      groups={groupsOf(descriptions)}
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
