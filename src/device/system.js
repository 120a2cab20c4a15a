import { setStringAsync } from 'expo-clipboard';
import * as Crypto from 'expo-crypto';
import { shareAsync } from 'expo-sharing';
import { AppState, BackHandler, Linking } from 'react-native';
import { files } from './files.js';

const remover = (subscription) => () => subscription.remove();

export const clock = { now: () => Date.now() };

export const ids = { next: () => Crypto.randomUUID() };

export async function digest(bytes) {
  const hash = new Uint8Array(await Crypto.digest(Crypto.CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export const sharing = {
  share: async (path, { mime, title }) =>
    shareAsync(await files.uri(path), { mimeType: mime, dialogTitle: title }),
};

export const clipboard = { copy: (text) => setStringAsync(text) };

/** Hands a number to the phone app. It rejects on a tablet that has none. */
export const dialer = { dial: (digits) => Linking.openURL(`tel:${digits}`) };

export const appState = {
  // iOS is "inactive" under the Face ID prompt, which must not count as leaving the app.
  subscribe(onChange) {
    let active = AppState.currentState !== 'background';
    return remover(
      AppState.addEventListener('change', (state) => {
        if (active === (state !== 'background')) return;
        active = !active;
        onChange(active);
      }),
    );
  },
};

export const backButton = {
  subscribe: (handle) => remover(BackHandler.addEventListener('hardwareBackPress', handle)),
};
