import attempt from 'lodash/attempt.js';
import { untilAborted } from '../lifetime.js';
import { createRetryTimer } from './retryTimer.js';

const CONNECT_MS = 8000;
// The server sends a sign of life more than twice in this time.
const SILENCE_MS = 65_000;

/** Holds the socket on which the server announces changes, and opens it again after any break. */
export function createLive({ device, signal, getToken, onMessage, onBreak }) {
  const retry = createRetryTimer(connect);
  let socket = null;
  let watchdog;

  function hangUp() {
    clearTimeout(watchdog);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = null;
  }

  function broke({ code } = {}) {
    hangUp();
    retry.failed();
    onBreak(code);
  }

  function expectWithin(ms) {
    clearTimeout(watchdog);
    watchdog = setTimeout(broke, ms);
  }

  function connect() {
    hangUp();
    if (signal.aborted) return;
    const opened = device.network.openSocket(
      `${device.config.backendUrl.replace(/^http/, 'ws')}/live`,
    );
    socket = opened;
    expectWithin(CONNECT_MS);
    opened.onopen = async () => {
      expectWithin(CONNECT_MS);
      const token = await getToken().catch(() => null);
      if (token && socket === opened) opened.send(JSON.stringify({ token, lean: true }));
    };
    opened.onclose = broke;
    opened.onmessage = ({ data }) => {
      const message = attempt(JSON.parse, data);
      if (!message?.type) return;
      expectWithin(SILENCE_MS);
      if (message.type === 'ready') retry.clear();
      onMessage(message);
    };
  }

  untilAborted(signal, hangUp, retry.clear);
  return {
    /** A socket can be dead without a word after a change of network or time in the background. */
    reconnect() {
      retry.clear();
      connect();
    },
  };
}
