import { wordsOf } from '../../../../domain/situation/incident.js';
import { filterByWords } from '../../../../domain/text.js';

const PAGE = 50;
const SEARCHED_AT_ONCE = 1000;

/**
 * A page of the closed incidents that hold every word of `q`. They are matched here and not in SQL,
 * so that a search finds the same on the server as on a device.
 */
export async function listClosed(readClosed, { q = '', before }) {
  const most = q ? SEARCHED_AT_ONCE : PAGE + 1;
  const found = [];
  for (let place = before; found.length <= PAGE;) {
    const rows = await readClosed({ before: place, most });
    found.push(...filterByWords(rows, q, ({ incident }) => wordsOf(incident)));
    if (rows.length < most) break;
    place = rows.at(-1).place;
  }
  return {
    incidents: found.slice(0, PAGE).map(({ incident }) => incident),
    next: found.length > PAGE ? found[PAGE - 1].place : null,
  };
}
