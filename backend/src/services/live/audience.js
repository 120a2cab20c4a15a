import { toCursor } from '../../../../domain/sync/wire.js';
import { readPage } from '../../models/records.js';
import { authenticate } from '../accounts/sessions.js';
import { createLeanLine } from './leanLine.js';

const CLOSE_CODES = { unauthorized: 4401, account_inactive: 4403 };
const TRY_AGAIN_LATER = 1013;
const INLINE = { mostRecords: 1000, mostBytes: 256_000 };
const MOST_UNSENT_BYTES = 4_000_000;
const AS_TEXT = { binary: false };
const ACCESS_CHANGED = JSON.stringify({ type: 'access' });

const changed = ({ since, head, records }) => ({
  type: 'changed',
  since: toCursor(since),
  cursor: toCursor(head),
  records,
});

/**
 * Reads a commit that did not fit into its notice. Devices pull it themselves if it is very large,
 * or if a later commit may have changed its records.
 */
async function readCommit(db, { orgId, since, head }) {
  const page = await readPage(db, orgId, { since, ...INLINE });
  if (!page.some(({ last, newest }) => last === head && newest === head)) return undefined;
  return Object.fromEntries(page.map(({ collection, json }) => [collection, JSON.parse(json)]));
}

/** The signed-in sockets of this process, by organization. */
export function createAudience(context) {
  const rooms = new Map();
  const everyone = () => [...rooms.values()].flatMap((room) => [...room]);
  const dismiss = (socket, { code }) => socket.close(CLOSE_CODES[code] ?? TRY_AGAIN_LATER);

  /** Closes a socket whose account has changed, and tells the others of any commit they missed. */
  async function review(listener) {
    try {
      const { user, head } = await authenticate(context, listener.token);
      if (user.role !== listener.user.role) listener.socket.close(CLOSE_CODES.unauthorized);
      if (head <= listener.head) return;
      const missed = changed({ since: listener.head, head });
      listener.tell(missed, JSON.stringify(missed));
      listener.head = head;
    } catch (error) {
      dismiss(listener.socket, error);
    }
  }

  async function admit(socket, { token, lean }) {
    const account = await authenticate(context, token).catch((error) => dismiss(socket, error));
    if (socket.readyState !== socket.OPEN) return;

    const { user, head } = account;
    const send = (text) => socket.send(text, AS_TEXT);
    const tell = lean ? createLeanLine(send) : (_change, text) => send(text);
    const listener = { socket, token, user, head, tell, lean };
    if (!rooms.has(user.orgId)) rooms.set(user.orgId, new Set());
    rooms.get(user.orgId).add(listener);
    socket.once('close', () => rooms.get(user.orgId).delete(listener));
    socket.send(JSON.stringify({ type: 'ready', cursor: toCursor(head) }));
    // A notice may have passed between reading the account and joining the room.
    await review(listener);
  }

  async function broadcast(commit) {
    const room = rooms.get(commit.orgId);
    if (!room?.size) return;
    // Without the records, devices pull them.
    const records = commit.records ?? (await readCommit(context.db, commit).catch(() => undefined));
    const change = changed({ ...commit, records });
    const message = Buffer.from(JSON.stringify(change));
    for (const listener of room) {
      if (commit.head <= listener.head) continue;
      listener.head = commit.head;
      if (listener.socket.bufferedAmount > MOST_UNSENT_BYTES) listener.socket.terminate();
      else listener.tell(change, message);
    }
  }

  // Notices are handled in their order, so that no commit overtakes the closing of an account.
  const inOrder = (orgId, work) => context.oneAtATime(`live ${orgId}`, work);
  const reviewRoom = (orgId, isAffected) =>
    inOrder(orgId, () => Promise.all([...(rooms.get(orgId) ?? [])].filter(isAffected).map(review)));

  return {
    admit,
    tell: (commit) => inOrder(commit.orgId, () => broadcast(commit)),
    tellOfAccess({ orgId }) {
      for (const { socket, lean } of rooms.get(orgId) ?? []) if (lean) socket.send(ACCESS_CHANGED);
    },
    reviewUser: ({ orgId, userId }) => reviewRoom(orgId, ({ user }) => user.id === userId),
    reviewAll: () => [...rooms.keys()].map((orgId) => reviewRoom(orgId, () => true)),
    userIds: () => [...new Set(everyone().map(({ user }) => user.id))],
  };
}
