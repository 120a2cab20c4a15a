import { useCallback } from 'react';
import { detectorsIn } from '../../../../domain/library/detectors.js';
import { useLoaded } from '../../../components/index.js';
import { useDocumentSearch, useDocumentSearchActions } from '../../../context/stores.js';

const MOST_DETECTORS = 4;

async function findDetectors(hitsOf, text, plans) {
  const searches = detectorsIn(text)
    .slice(0, MOST_DETECTORS)
    .flatMap((query) =>
      plans.map(async (document) => {
        const { hits } = await hitsOf(document, query);
        return hits[0] && { query, document, spot: hits[0] };
      }),
    );
  // One damaged plan must not hide the detector on another.
  return (await Promise.allSettled(searches)).flatMap(({ value }) => value ?? []);
}

/** The detectors that `incident` names and `plans` show, as `{ query, document, spot }`. */
export function useDetectors(incident, plans) {
  const { hitsOf } = useDocumentSearchActions();
  const text = incident && [incident.title, incident.keyword, incident.message].join('; ');
  const segments = useDocumentSearch((search) => search.segments);
  const load = useCallback(() => text && findDetectors(hitsOf, text, plans), [hitsOf, text, plans]);
  return useLoaded(load, { renewOn: segments }).value ?? [];
}
