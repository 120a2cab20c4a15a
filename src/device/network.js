import NetInfo from '@react-native-community/netinfo';

// Expo's fetch gives a failure no code, and iOS words it in the device's language.
const UNTRUSTED = /[cz]ertifi[ck]|Chain validation failed|SSLPeerUnverified/i;

// It also ignores the `cache` option, and a kept reply would pass for a server that answers.
const fetchAfresh = (url, { headers, ...options } = {}) =>
  fetch(url, { ...options, headers: { 'Cache-Control': 'no-cache', ...headers } }).catch(
    (error) => {
      throw Object.assign(error, { untrusted: UNTRUSTED.test(error.message) });
    },
  );

export function createNetwork() {
  // Otherwise iOS asks a Google server every minute. Configuring later would drop the listeners.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    fetch: fetchAfresh,
    openSocket: (url) => new WebSocket(url),
    // A station's network may reach the backend and not the internet, so any link counts.
    subscribe: (onChange) =>
      NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
  };
}
