import { WebSocketServer } from 'ws';
import { markSynced } from '../../models/users.js';
import { createAudience } from './audience.js';

const BEAT_MS = 25_000;
const GREETING_MS = 10_000;
const BEAT = JSON.stringify({ type: 'beat' });
const GOING_AWAY = 1001;

function readGreeting(message) {
  try {
    const { token, lean } = JSON.parse(message);
    return { token: String(token), lean };
  } catch {
    return { token: '' };
  }
}

/** The WebSocket at `/live`, over which devices hear of each commit of their organization. */
export function serveLive(context, server, notices) {
  const sockets = new WebSocketServer({
    server,
    path: '/live',
    maxPayload: 4096,
    closeTimeout: 1000,
  });
  const audience = createAudience(context);
  const silent = new WeakSet();

  sockets.on('connection', (socket) => {
    const impatience = setTimeout(() => socket.terminate(), GREETING_MS);
    socket.on('error', () => socket.terminate());
    socket.on('pong', () => silent.delete(socket));
    socket.once('close', () => clearTimeout(impatience));
    socket.once('message', (message) => {
      clearTimeout(impatience);
      audience.admit(socket, readGreeting(message));
    });
  });

  // An app cannot see pings, so it gets a message of its own to tell a quiet line from a dead one.
  const heart = setInterval(() => {
    for (const socket of sockets.clients) {
      if (silent.has(socket)) socket.terminate();
      silent.add(socket);
      socket.ping();
      socket.send(BEAT);
    }
    const userIds = audience.userIds();
    if (userIds.length === 0) return;
    markSynced(context.db, userIds).catch((error) => context.log.error('Last sync', error));
  }, BEAT_MS);

  notices.on('commit', audience.tell);
  notices.on('account', audience.reviewUser);
  notices.on('access', audience.tellOfAccess);
  notices.on('resumed', audience.reviewAll);

  return {
    close() {
      clearInterval(heart);
      for (const socket of sockets.clients) socket.close(GOING_AWAY);
      sockets.close();
    },
  };
}
