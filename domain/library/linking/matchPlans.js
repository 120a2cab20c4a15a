import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';
import { isLayer } from '../fileTypes.js';
import { mentionsIn } from './mentions.js';
import { indexObjects } from './objectIndex.js';

const MOST_CANDIDATES = 12;

/** An object on more first pages than this may be their letterhead, such as the fire station. */
const MOST_BY_PAGE = 8;

const firmOf = (mentions) => mentions.filter(({ firm }) => firm);

/** The objects that all `mentions` can mean, as far as anyone would choose among them. */
function commonTo(mentions) {
  const common = [];
  for (const id of minBy(mentions, ({ ids }) => ids.size)?.ids ?? []) {
    if (mentions.every(({ ids }) => ids.has(id)) && common.push(id) === MOST_CANDIDATES) break;
  }
  return common;
}

/** In "12 Kindergarten", neither is sure alone, but together they mean one object. */
function corroborated(mentions) {
  const agree = new Set(mentions.map(({ by }) => by)).size > 1 && commonTo(mentions).length === 1;
  return agree ? mentions.map((mention) => ({ ...mention, firm: true })) : mentions;
}

function verdictOf(mentions) {
  const firm = firmOf(mentions);
  const common = commonTo(firm);
  if (common.length === 1)
    return { sure: true, objectIds: common, by: minBy(firm, ({ ids }) => ids.size).by };
  const likeliestFirst = sortBy(mentions, (each) => !each.firm, 'ids.size');
  const named = common.length ? common : union(...likeliestFirst.map((one) => commonTo([one])));
  return { sure: false, objectIds: named.slice(0, MOST_CANDIDATES) };
}

/** A page can settle what the path leaves open, but never overrule it. */
function verdictWithPage(inPath, onPage) {
  const verdict = verdictOf([...inPath, ...onPage]);
  const hinted = union(...inPath.map((mention) => commonTo([mention])));
  const isOverruled = ({ by, ids }) => by !== 'number' && !ids.has(verdict.objectIds[0]);
  const isSubject = ({ ids, inPassing }) => !inPassing && ids.has(verdict.objectIds[0]);
  if (verdict.sure && !inPath.some(isOverruled) && [...inPath, ...onPage].some(isSubject))
    return { ...verdict, by: 'page' };
  return { sure: false, objectIds: union(verdict.objectIds, verdict.sure ? hinted : []) };
}

/** The documents that could be an object's plan, and are nobody's yet. */
export function unlinkedPlans(documents, objects) {
  const linked = new Set(objects.flatMap(({ documentIds }) => documentIds ?? []));
  return documents.filter(({ id, mime }) => !linked.has(id) && !isLayer(mime));
}

/**
 * Resolves to `{ document, sure, objectIds, by }` for each of `plans`. A sure match has one object,
 * and `by` is "number", "name", "address" or "page". Any other has the objects that it might mean.
 * `firstPageOf(document)` is asked only where the path is not enough. `pace()` is awaited often.
 */
export async function matchPlans(plans, objects, { firstPageOf, pace } = {}) {
  const index = indexObjects(objects);
  const inName = memoize((name) => corroborated(mentionsIn(name, index)));
  const matches = [];
  for (const document of plans) {
    const inPath = [...document.folder.split('/'), document.title].flatMap((name) => inName(name));
    const byPath = verdictOf(inPath);
    const page = !byPath.sure && (await firstPageOf?.(document));
    const onPage = page && corroborated(mentionsIn(page, index, { onPage: true }));
    matches.push({ document, ...(page ? verdictWithPage(inPath, onPage) : byPath) });
    await pace?.();
  }
  const byPage = ({ by, objectIds }) => by === 'page' && objectIds[0];
  const pages = countBy(matches.filter(byPage), byPage);
  return matches.map((match) =>
    pages[byPage(match)] > MOST_BY_PAGE ? { ...match, sure: false } : match,
  );
}

/** The objects' new `{ id, documentIds }` for `links`, each `{ documentId, objectId }`. */
export function withLinks(objects, links) {
  const added = groupBy(links, 'objectId');
  return objects
    .filter(({ id }) => added[id])
    .map(({ id, documentIds }) => ({
      id,
      documentIds: union(
        documentIds,
        added[id].map(({ documentId }) => documentId),
      ),
    }));
}
