import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { Platform } from 'react-native';

let shownBefore = false;

/**
 * Android can end the app's activity and keep its process, as when the app is swiped away during a
 * drive or the text size changes. Speech is then shut down for good, and a hold that could not be
 * released keeps all later ones from holding the screen on. A reload makes the libraries anew.
 */
export function useFreshModules() {
  useEffect(() => {
    if (shownBefore && Platform.OS === 'android') reloadAppAsync('A new activity');
    shownBefore = true;
  }, []);
}
