import WebSocket from 'ws';
import { createListeners } from './listeners.js';

const REAL = {
  fetch: (url, options) => fetch(url, options),
  // A phone's socket reports an error without throwing it.
  openSocket: (url) => new WebSocket(url).on('error', () => {}),
};

/**
 * Requests and sockets behind a switch: real ones, or those of the in-memory backend if it is given.
 * Cutting it also ends those that are under way.
 */
export function createFakeNetwork(far = REAL) {
  const listeners = createListeners();
  const sockets = new Set();
  let link = new AbortController();

  const network = {
    requests: [],
    async fetch(url, options = {}) {
      link.signal.throwIfAborted();
      network.requests.push({ method: options.method ?? 'GET', url: String(url) });
      const signal = AbortSignal.any([link.signal, options.signal].filter(Boolean));
      return far.fetch(url, { ...options, signal });
    },
    openSocket(url) {
      const socket = far.openSocket(url);
      socket.addEventListener('close', () => sockets.delete(socket));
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
