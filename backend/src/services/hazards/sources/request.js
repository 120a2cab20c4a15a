import once from 'lodash/once.js';
import { EnvHttpProxyAgent, fetch } from 'undici';
import { Problem } from '../../../../../domain/Problem.js';
import { MB } from '../../../../../domain/units.js';

const TIMEOUT_MS = 20_000;
const MOST_BYTES = 30 * MB;

// Obeys HTTPS_PROXY and NO_PROXY. A source on plain HTTP is in the house, so it is asked directly.
const dispatcher = once(() => new EnvHttpProxyAgent({ httpProxy: '' }));

/** Sets `query` on the operator's address, in place of any of its own in another letter case. */
export function withQuery(address, query) {
  const url = new URL(address);
  const names = Object.keys(query).map((name) => name.toLowerCase());
  for (const name of [...url.searchParams.keys()]) {
    if (names.includes(name.toLowerCase())) url.searchParams.delete(name);
  }
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
  return url;
}

/** A link in a reply, or null if it leads away from the server that the operator named. */
export function linkWithin(address, href) {
  const { host, protocol, username, password } = new URL(address);
  const link = typeof href === 'string' ? URL.parse(href, address) : null;
  // Behind a proxy, servers often write their own address with the wrong scheme.
  return link?.host === host ? Object.assign(link, { protocol, username, password }) : null;
}

// `fetch` refuses an address with a login in it, and quotes the address in its error.
function splitLogin(address) {
  const url = new URL(address);
  const login = Buffer.from(decodeURIComponent(`${url.username}:${url.password}`));
  const headers = url.username ? { Authorization: `Basic ${login.toString('base64')}` } : {};
  return { url: Object.assign(url, { username: '', password: '' }), headers };
}

async function receive(address, signal) {
  const { url, headers } = splitLogin(address);
  const response = await fetch(url, { headers, signal, dispatcher: dispatcher() });
  const chunks = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > MOST_BYTES) throw new Problem('source_too_large', 'The reply is over 30 MB');
    chunks.push(chunk);
  }
  const body = Buffer.concat(chunks);
  if (response.ok) return body;
  throw new Problem('source_refused', `HTTP ${response.status}: ${body.toString('utf8', 0, 200)}`);
}

export async function fetchBytes(url, { signal, timeoutMs = TIMEOUT_MS }) {
  const deadline = AbortSignal.timeout(timeoutMs);
  try {
    return await receive(url, AbortSignal.any([deadline, signal]));
  } catch (error) {
    if (error instanceof Problem) throw error;
    if (deadline.aborted) throw new Problem('source_slow', `No reply in ${timeoutMs / 1000} s`);
    throw new Problem('source_unreachable', error.cause?.message || error.message);
  }
}

export const fetchText = async (url, source) =>
  new TextDecoder().decode(await fetchBytes(url, source));

export async function fetchJson(url, source) {
  const text = await fetchText(url, source);
  try {
    return JSON.parse(text);
  } catch {
    throw new Problem('source_unreadable', 'The reply is not valid JSON');
  }
}
