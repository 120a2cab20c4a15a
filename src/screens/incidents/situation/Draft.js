import isEqual from 'lodash/isEqual.js';
import { useEffect, useState } from 'react';
import { pointOf } from '../../../../domain/viewport.js';
import { useCameraActions, useDrafting } from '../../../context/stores.js';
import { Outline } from './Outline.js';

/** The map's view in every frame. The store tells of it only when the map rests. */
function useLiveView() {
  const { view: read } = useCameraActions();
  const [view, setView] = useState(read);
  useEffect(() => {
    let frame = requestAnimationFrame(function look() {
      if (isEqual(read(), view)) frame = requestAnimationFrame(look);
      else setView(read());
    });
    return () => cancelAnimationFrame(frame);
  }, [read, view]);
  return view;
}

/** The shape that is being tapped out. It lies over the map, so a new point redraws nothing there. */
export function Draft() {
  const view = useLiveView();
  const { kind, points } = useDrafting((state) => state.draft);
  const color = useDrafting((state) => state.color);
  const spots = points.map((point) => pointOf(view, point));
  return (
    <Outline
      unfinished
      spots={spots}
      color={color}
      closed={kind === 'polygon' && spots.length > 2}
    />
  );
}
