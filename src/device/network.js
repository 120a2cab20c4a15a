import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // Otherwise iOS asks a Google server every minute. Configuring later would drop the listeners.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    fetch: (url, options) => fetch(url, options),
    openSocket: (url) => new WebSocket(url),
    // A station's network may reach the backend and not the internet, so any link counts.
    subscribe: (onChange) =>
      NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
  };
}
