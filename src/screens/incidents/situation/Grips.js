import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { bboxContains } from '../../../../domain/geo.js';
import { describeItem } from '../../../../domain/situation/describe.js';
import { dragHandle, handlesOf, withoutVertex } from '../../../../domain/situation/handles.js';
import { isSymbol } from '../../../../domain/situation/shapes.js';
import { target, useDialogs, useSave } from '../../../components/index.js';
import {
  useCamera,
  useDevice,
  useDraftingActions,
  useSituation,
  useSituationActions,
  useText,
  useToolActions,
} from '../../../context/stores.js';
import { handlesLayer } from '../../../services/incidents/handlesLayer.js';
import { useMapLayer } from '../../shared/map/useMapLayer.js';
import { Ghost } from './Ghost.js';
import { useDrag } from './useDrag.js';
import { useSelected } from './useSelection.js';

// Among more symbols than this no spot would be left to move the map by, so one is selected first.
const MOST_LOOSE_SYMBOLS = 30;

/** An invisible spot that takes a finger. The map draws what is under it. */
const Grip = memo(function Grip({ item, handle, view, toolless, onPreview }) {
  const text = useText();
  const dialogs = useDialogs();
  const { peek } = useToolActions();
  const device = useDevice();
  const situationActions = useSituationActions();
  const draftingActions = useDraftingActions();
  const save = useSave();
  const changeFor = ({ dx, dy }) =>
    dragHandle(item, handle, { x: handle.x + dx, y: handle.y + dy }, view);
  const apply = (change) => change && save(() => situationActions.change(item, change));
  const select = () =>
    toolless
      ? peek('situationItem', { id: item.id })
      : draftingActions.choose({ selectedId: item.id });

  async function drop(spot) {
    const change = changeFor(spot);
    const saved = await apply(change);
    onPreview(null);
    if (!saved || !toolless) return;
    // The finger may have meant to move the map, and without a tool there is no undo button.
    dialogs.toast(text.t('event.moved', { item: describeItem(item, text) }), () =>
      situationActions.change({ ...item, ...change }, { lat: item.lat, lon: item.lon }),
    );
  }

  const { gesture } = useDrag({
    onMove: (spot) => onPreview({ ...item, ...changeFor(spot) }),
    onDrop: drop,
    onCancel: () => onPreview(null),
    onTap: select,
    onHold() {
      device.haptics.tap();
      select();
    },
    onHeld: () => handle.role === 'vertex' && apply(withoutVertex(item, handle.index)),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        testID={`grip-${handle.role}`}
        style={[styles.grip, { left: handle.x, top: handle.y }]}
      />
    </GestureDetector>
  );
});

/** Lets a finger drag any symbol in view, and the handles of the selected item. */
export function Grips({ toolless }) {
  const selected = useSelected();
  const items = useSituation((situation) => situation.items);
  const camera = useCamera((map) => map.camera);
  const size = useCamera((map) => map.size);
  const [preview, setPreview] = useState(null);

  const view = useMemo(() => ({ ...camera, ...size }), [camera, size]);
  const handles = useMemo(() => (selected ? handlesOf(selected, view) : []), [selected, view]);
  const grips = useMemo(() => {
    const inView = items.filter(
      (item) => item !== selected && isSymbol(item) && bboxContains(view.bbox, item),
    );
    const loose = inView.length > MOST_LOOSE_SYMBOLS ? [] : inView;
    return [
      ...loose.map((item) => ({ item, handle: handlesOf(item, view)[0] })),
      ...handles.map((handle) => ({ item: selected, handle })),
    ].filter(({ handle: { x, y } }) => x > 0 && y > 0 && x < view.width && y < view.height);
  }, [items, selected, handles, view]);
  useMapLayer(
    'selected-handles',
    'editing',
    useMemo(() => (handles.length > 0 ? handlesLayer(handles, view) : null), [handles, view]),
  );

  return (
    <>
      {grips.map(({ item, handle }) => (
        <Grip
          key={`${item.id} ${handle.role} ${handle.index}`}
          item={item}
          handle={handle}
          view={view}
          toolless={toolless}
          onPreview={setPreview}
        />
      ))}
      {grips.some(({ item }) => item.id === preview?.id) && <Ghost item={preview} view={view} />}
    </>
  );
}

const styles = StyleSheet.create({
  grip: { position: 'absolute', width: target.main, height: target.main, margin: -target.main / 2 },
});
