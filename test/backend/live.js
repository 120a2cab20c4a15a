import { createLeanLine } from '../../backend/src/services/live/leanLine.js';

const CLOSE_CODES = { unauthorized: 4401, account_inactive: 4403 };
const [CONNECTING, OPEN, CLOSED] = [0, 1, 3];

/** A device's end of a WebSocket, whose events arrive in order and never synchronously. */
function createSocket(onSend) {
  const listeners = [];
  const socket = {
    readyState: CONNECTING,
    send: onSend,
    addEventListener: (type, listener) => listeners.push({ type, listener }),
    async emit(type, event = {}) {
      await null;
      if (type === 'open' && socket.readyState === CONNECTING) socket.readyState = OPEN;
      socket[`on${type}`]?.(event);
      for (const one of listeners) if (one.type === type) one.listener(event);
    },
    terminate: () => socket.close(1006),
    close(code = 1000) {
      if (socket.readyState !== CLOSED) socket.emit('close', { code });
      socket.readyState = CLOSED;
    },
  };
  return socket;
}

export function createLive({ switches, authenticate, cursorOf }) {
  const joined = [];
  const present = () => joined.filter(({ socket }) => socket.readyState === OPEN);

  function userOrClose(socket, token) {
    try {
      return authenticate(token).user;
    } catch ({ code }) {
      socket.close(CLOSE_CODES[code]);
    }
  }

  return {
    openSocket() {
      const socket = createSocket((greeting) => {
        const { token, lean } = JSON.parse(greeting);
        const user = userOrClose(socket, token);
        if (!user) return;
        const send = (data) => socket.readyState === OPEN && socket.emit('message', { data });
        const tell = lean ? createLeanLine(send) : (_change, text) => send(text);
        joined.push({ socket, token, user, tell });
        send(JSON.stringify({ type: 'ready', cursor: cursorOf(user.orgId) }));
      });
      if (!switches.timeout) socket.emit('open');
      return socket;
    },

    tell(orgId, message) {
      if (switches.timeout) return;
      for (const { tell, user } of present()) {
        if (user.orgId === orgId) tell(message, JSON.stringify(message));
      }
    },

    recheck() {
      for (const { socket, token, user } of present()) {
        if (userOrClose(socket, token)?.role !== user.role) socket.close(CLOSE_CODES.unauthorized);
      }
    },
  };
}
