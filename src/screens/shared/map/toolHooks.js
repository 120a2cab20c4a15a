import { createContext, use, useEffect, useRef } from 'react';
import { useBackButton, useDialogs } from '../../../components/index.js';
import { useDrawnActions, useToolActions } from '../../../context/stores.js';

export const ToolShown = createContext(true);

/** False inside a tool while another sheet lies over it. */
export const useToolShown = () => use(ToolShown);

/** For a tool with a form. While that is `dirty`, `close` and the back button ask first. */
export function useCloseGuard(dirty) {
  const dialogs = useDialogs();
  const { closeTool } = useToolActions();
  const mayLeave = async () => !dirty || dialogs.confirmDiscard();
  const close = async () => (await mayLeave()) && closeTool();
  useBackButton(useToolShown() && dirty, close);
  return { close, mayLeave };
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
