import attempt from 'lodash/attempt.js';
import has from 'lodash/has.js';
import isNil from 'lodash/isNil.js';
import omitBy from 'lodash/omitBy.js';
import sumBy from 'lodash/sumBy.js';
import { Problem } from '../../domain/Problem.js';
import { createDeadline, refuseIfAborted } from './lifetime.js';

const TIMEOUT_MS = 8000;
// `fetch` does not report how much of a body has gone, so it gets the time of a 16 kbit/s link.
const SLOW_BYTES_PER_MS = 2;

const TOO_LARGE = { code: 'too_large' };

/** Only an error in the backend's own format is its word. A proxy's or a portal's page is not. */
function refusal(status, body) {
  const error = attempt(JSON.parse, body)?.error ?? (status === 413 && TOO_LARGE);
  if (typeof error.code !== 'string') return new Error(`A foreign answer with status ${status}`);
  return Object.assign(new Problem(error.code, error.message, error.details), { status });
}

function encode(body) {
  if (body === undefined) return {};
  if (body instanceof Uint8Array) return { body, type: 'application/octet-stream' };
  return { body: JSON.stringify(body), type: 'application/json' };
}

// On iOS, a body that breaks off before its first read never ends, not even on an abort.
const abortOf = (signal) =>
  new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );

/** Hands `onPiece` each piece of a body as it arrives, with its offset. */
async function readPieces(response, onBytes, onPiece) {
  const { headers, body } = response;
  const announced = headers.get('Content-Encoding') ? 0 : Number(headers.get('Content-Length'));
  const reader = body.getReader();
  for (let count = 0; ;) {
    onBytes(count);
    const { done, value } = await reader.read();
    // On Android, a body that breaks off before its first read ends as if it were whole.
    if (done && count < announced) throw new Error('The answer broke off');
    if (done) return;
    onPiece(value, count);
    count += value.length;
  }
}

async function readBytes(response, onBytes) {
  const pieces = [];
  await readPieces(response, onBytes, (value, offset) => pieces.push({ value, offset }));
  const bytes = new Uint8Array(sumBy(pieces, 'value.length'));
  for (const { value, offset } of pieces) bytes.set(value, offset);
  return bytes;
}

async function readJson(response, onBytes) {
  if ([202, 204].includes(response.status)) return null;
  return JSON.parse(new TextDecoder().decode(await readBytes(response, onBytes)));
}

/**
 * Calls the backend. A failure is a Problem with the backend's code, `cancelled` or `offline`.
 * `onReach(online, untrusted)` hears whether the backend answered, or the device refused its
 * certificate. `onRefusal(problem)` hears its errors.
 * A call's `expects` names a field without which a reply is not the backend's. A call fails after
 * `timeoutMs` of silence, however long its reply takes, and has `sendMs` more to send its body.
 */
export function createBackendClient({ device, signal, getToken, onReach, onRefusal }) {
  async function exchange(path, { query = {}, signal: ownSignal, expects }, perform) {
    const signals = [signal, ownSignal].filter(Boolean);
    const token = await getToken?.();
    signals.forEach(refuseIfAborted);
    const search = String(new URLSearchParams(omitBy(query, isNil)));
    const url = `${device.config.backendUrl}${path}${search && `?${search}`}`;
    const deadline = createDeadline(signals);
    try {
      const reply = await Promise.race([
        perform(url, token ? { Authorization: `Bearer ${token}` } : {}, deadline),
        abortOf(deadline.signal),
      ]);
      if (expects && !has(reply, expects)) throw new Error('A foreign answer');
      signals.forEach(refuseIfAborted);
      onReach(true);
      return reply;
    } catch (error) {
      signals.forEach(refuseIfAborted);
      if (!(error instanceof Problem)) {
        const untrusted = Boolean(error.untrusted);
        onReach(false, untrusted);
        const message = deadline.signal.aborted ? 'No answer in time' : 'No answer';
        throw new Problem('offline', message, { untrusted });
      }
      if (error.status) {
        onReach(true);
        onRefusal?.(error);
      }
      throw error;
    } finally {
      deadline.end();
    }
  }

  const call = (
    method,
    path,
    content,
    { timeoutMs = TIMEOUT_MS, sendMs, ...options } = {},
    read = readJson,
  ) =>
    exchange(path, options, async (url, authorization, deadline) => {
      const { body, type } = encode(content);
      const headers = {
        ...authorization,
        ...(type && { 'Content-Type': type }),
        ...options.headers,
      };
      deadline.allow(timeoutMs + (sendMs ?? (body?.length ?? 0) / SLOW_BYTES_PER_MS));
      const response = await device.network.fetch(url, {
        method,
        headers,
        body,
        signal: deadline.signal,
      });
      if (!response.ok) throw refusal(response.status, await response.text());
      return read(response, (count) => {
        deadline.allow(timeoutMs);
        options.onProgress?.(count);
      });
    });

  return {
    get: (path, options) => call('GET', path, undefined, options),
    post: (path, body, options) => call('POST', path, body, options),
    patch: (path, body, options) => call('PATCH', path, body, options),
    delete: (path, options) => call('DELETE', path, undefined, options),
    bytes: (path, options) => call('GET', path, undefined, options, readBytes),
    /** Calls `onPiece(bytes, status)` as the reply arrives. */
    stream: (path, onPiece, options) =>
      call('GET', path, undefined, options, (response, onBytes) =>
        readPieces(response, onBytes, (bytes) => onPiece(bytes, response.status)),
      ),
  };
}
