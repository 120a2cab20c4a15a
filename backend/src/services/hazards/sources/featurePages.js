import { z } from 'zod';
import { Problem } from '../../../../../domain/Problem.js';
import { fetchJson, linkWithin } from './request.js';

const MOST_PAGES = 100;

const collection = z.object({
  features: z.array(z.unknown()),
  links: z.array(z.object({ rel: z.string().optional(), href: z.string() })).catch([]),
});

/** Plain JSON is a list of records, bare or under `items`. */
const records = z
  .array(z.unknown())
  .transform((list) => ({ features: list.map((properties) => ({ properties })), links: [] }));
const reply = z.union([
  collection,
  records,
  z.object({ items: records }).transform(({ items }) => items),
]);

async function fetchFeatures(address, source) {
  const pages = [];
  for (let url = address; url;) {
    if (pages.length === MOST_PAGES) throw new Problem('source_too_large', 'Over 100 pages');
    const { data: page } = reply.safeParse(await fetchJson(url, source));
    if (!page)
      throw new Problem('source_unreadable', 'The reply is neither a FeatureCollection nor a list');
    pages.push(page.features);
    const next = page.features.length > 0 && page.links.find(({ rel }) => rel === 'next');
    url = next && linkWithin(url, next.href);
    if (next && !url) throw new Problem('source_mismatch', 'The next page is on another server');
  }
  return pages.flat();
}

/** The readings since a time, and the stations that name them, as GeoJSON features. */
export const fetchGaugeFeatures = async (source, since) => ({
  features: await fetchFeatures(source.url.replace('{since}', since.toISOString()), source),
  stations: source.namesUrl ? await fetchFeatures(source.namesUrl, source) : [],
});
