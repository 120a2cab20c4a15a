import { isOffline, switches } from '../panel/switches.js';

const listeners = new Set();
let link = new AbortController();

function follow() {
  if (isOffline() === link.signal.aborted) return;
  if (isOffline()) link.abort(new TypeError('Network request failed'));
  else link = new AbortController();
  listeners.forEach((listener) => listener(!isOffline()));
}

follow();
switches.subscribe(follow);
window.addEventListener('online', follow);
window.addEventListener('offline', follow);

/** Aborts with `signal`, and when the connection is cut. */
export const untilCut = (signal) => (signal ? AbortSignal.any([link.signal, signal]) : link.signal);

function unreachableSocket() {
  const socket = Object.assign(new EventTarget(), { readyState: WebSocket.CLOSED, close() {} });
  setTimeout(() => {
    for (const event of [new Event('error'), new CloseEvent('close', { code: 1006 })]) {
      socket[`on${event.type}`]?.(event);
      socket.dispatchEvent(event);
    }
  });
  return socket;
}

export const network = {
  fetch: (url, options) => fetch(url, { ...options, signal: untilCut(options?.signal) }),
  openSocket(url) {
    if (isOffline()) return unreachableSocket();
    const socket = new WebSocket(url);
    link.signal.addEventListener('abort', () => socket.close());
    return socket;
  },
  subscribe(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
