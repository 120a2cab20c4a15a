import { createContext, use, useEffect, useRef } from 'react';
import { useBackButton, useDialogs } from '../../../components/index.js';
import { useDrawnActions, useToolActions } from '../../../context/stores.js';

export const ToolShown = createContext(true);
export const ToolKey = createContext(null);

/** False inside a tool while another sheet lies over it. */
export const useToolShown = () => use(ToolShown);

/**
 * For a tool with a form. While that is `dirty`, `close`, the back button and any sheet that would
 * replace it ask first. After a save, the form leaves with `closeTool`, which does not ask.
 */
export function useCloseGuard(dirty) {
  const { confirmDiscard } = useDialogs();
  const { closeTool, guard } = useToolActions();
  const key = use(ToolKey);
  const close = async () => (!dirty || (await confirmDiscard())) && closeTool();
  useBackButton(useToolShown() && dirty, close);
  useEffect(
    () => (dirty ? guard(key, confirmDiscard) : undefined),
    [dirty, guard, key, confirmDiscard],
  );
  return { close };
}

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
