import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { useDevice } from '../context/stores.js';

/**
 * While `active`, Android's back button calls `onBack` in place of leaving the screen. The last to
 * become active is asked first. Under another screen it passes, and keeps its place in that order.
 */
export function useBackButton(active, onBack) {
  const device = useDevice();
  const screen = use(NavigationContext);
  const handle = useEffectEvent(() => {
    if (screen && !screen.isFocused()) return false;
    onBack();
    return true;
  });
  useEffect(
    () => (active ? device.backButton.subscribe(() => handle()) : undefined),
    [active, device],
  );
}
