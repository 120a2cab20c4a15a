import { useEffect, useRef } from 'react';
import { useDrawnActions } from '../../context/stores.js';
import { useToolShown } from './toolShown.js';

/** Takes every tap and long press on the map for `{ onPress(at), onLongPress(at) }`, unless null. */
export function useMapGestures(handlers) {
  const { takeGestures } = useDrawnActions();
  const active = useToolShown() && Boolean(handlers);
  const latest = useRef(handlers);
  useEffect(() => {
    latest.current = handlers;
  });
  useEffect(
    () => (active ? takeGestures((gesture, at) => latest.current?.[gesture]?.(at)) : undefined),
    [active, takeGestures],
  );
}
