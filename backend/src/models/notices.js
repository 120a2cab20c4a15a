import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { connectionOptions, pingDatabase } from './database.js';

const RETRY_MS = 250;
const PING_MS = 15_000;

export const CHANNEL = 'cordon';
/** PostgreSQL refuses a longer notice. */
export const NOTICE_BYTES = 7999;

/** Tells every server process of `notice`, once the transaction that `db` is in has committed. */
export const announce = (db, notice) =>
  db.query('SELECT pg_notify($1, $2)', [CHANNEL, JSON.stringify(notice)]);

/**
 * Resolves to an emitter of each notice under its `topic`. It emits `resumed` after a break in its
 * connection, during which notices may have been missed.
 */
export async function listenForNotices({ config, log, signal }) {
  const notices = new EventEmitter().setMaxListeners(0);

  async function connect() {
    const client = new pg.Client({ ...connectionOptions(config), query_timeout: PING_MS });
    const end = () => client.end();
    client.on('error', end);
    client.on('notification', ({ payload }) => {
      const notice = JSON.parse(payload);
      notices.emit(notice.topic, notice);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      signal.throwIfAborted();
    } catch (error) {
      end();
      throw error;
    }
    const ping = setInterval(() => pingDatabase(client).catch(end), PING_MS);
    signal.addEventListener('abort', end);
    client.once('end', () => {
      clearInterval(ping);
      signal.removeEventListener('abort', end);
      if (!signal.aborted) reconnect();
    });
  }

  async function reconnect() {
    log.error('Lost the connection that listens for changes; reconnecting');
    while (!signal.aborted) {
      try {
        await connect();
        notices.emit('resumed');
        return;
      } catch {
        await sleep(RETRY_MS);
      }
    }
  }

  await connect();
  return notices;
}
