import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSave } from '../../../components/index.js';
import { useCameraActions, useDrafting, useDraftingActions } from '../../../context/stores.js';
import { createPen } from '../../../services/incidents/pen.js';
import { Outline } from './Outline.js';

export function PenSurface() {
  const cameraActions = useCameraActions();
  const draftingActions = useDraftingActions();
  const save = useSave();
  const color = useDrafting((state) => state.color);
  const [trail, setTrail] = useState([]);

  const gesture = useMemo(() => {
    const pen = createPen(cameraActions, {
      onTrail: setTrail,
      onStroke: (points) => save(() => draftingActions.draw('freehand', points)),
    });
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onTouchesDown(({ allTouches }) => pen.down(allTouches))
      .onTouchesMove(({ allTouches }) => pen.move(allTouches))
      .onFinalize(() => pen.lift());
  }, [cameraActions, draftingActions, save]);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      {trail.length > 1 && <Outline spots={trail} color={color} />}
    </>
  );
}
