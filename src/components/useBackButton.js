import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/services.js';

/** While `active`, Android's back button calls `onBack` in place of leaving the screen. */
export function useBackButton(active, onBack) {
  const { device } = useServices();
  const handle = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(
    () => (active ? device.backButton.subscribe(() => handle()) : undefined),
    [active, device],
  );
}
