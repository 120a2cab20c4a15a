import { isOffline, switches } from '../panel/switches.js';
import { createWeakLink } from './weakLink.js';

const WEAK_KBIT = 100;
const DROP_EVERY_MS = 20_000;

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
const untilCut = (signal) => (signal ? AbortSignal.any([link.signal, signal]) : link.signal);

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

const direct = {
  fetch: (url, options) => fetch(url, options),
  openSocket(url) {
    if (isOffline()) return unreachableSocket();
    const socket = new WebSocket(url);
    link.signal.addEventListener('abort', () => socket.close());
    return socket;
  },
};

const weak = createWeakLink(direct, { kbit: WEAK_KBIT });
const current = () => (switches.getState().signal === 'good' ? direct : weak);
setInterval(() => switches.getState().signal === 'dropping' && cutAll(), DROP_EVERY_MS);
// Open sockets would keep the speed that they began with.
switches.subscribe((now, before) => now.signal !== before.signal && cutAll());

function cutAll() {
  if (isOffline()) return;
  link.abort(new TypeError('Network request failed'));
  link = new AbortController();
  weak.drop();
}

export const network = {
  fetch: (url, options) => current().fetch(url, { ...options, signal: untilCut(options?.signal) }),
  openSocket: (url) => current().openSocket(url),
  subscribe(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
