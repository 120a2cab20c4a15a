import WebSocket from 'ws';
import { createListeners } from './listeners.js';

/** Real requests and sockets behind a switch. Cutting it also ends those that are under way. */
export function createFakeNetwork() {
  const listeners = createListeners();
  const sockets = new Set();
  let link = new AbortController();

  const network = {
    requests: [],
    async fetch(url, options = {}) {
      link.signal.throwIfAborted();
      network.requests.push({ method: options.method ?? 'GET', url: String(url) });
      const signal = AbortSignal.any([link.signal, options.signal].filter(Boolean));
      return fetch(url, { ...options, signal });
    },
    openSocket(url) {
      const socket = new WebSocket(url);
      // A phone's socket reports an error without throwing it.
      socket.on('error', () => {}).on('close', () => sockets.delete(socket));
      sockets.add(socket);
      if (link.signal.aborted) socket.terminate();
      return socket;
    },
    subscribe: listeners.add,
    setConnected(connected) {
      if (connected !== link.signal.aborted) return;
      if (connected) {
        link = new AbortController();
      } else {
        link.abort(new TypeError('Network request failed'));
        sockets.forEach((socket) => socket.terminate());
      }
      listeners.emit(connected);
    },
  };
  return network;
}
