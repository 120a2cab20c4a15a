import { useEffect, useState } from 'react';
import { useDevice, useNight, useOnline, useRegions } from '../../../context/stores.js';
import { groundColor } from '../../../services/map/layerParts.js';

// Android never reports a style that fails to load, and nothing is drawn until one has loaded.
const PATIENCE_MS = { pack: 20_000, network: 8000, cache: 2500 };

/**
 * Chooses the style for a map view, and a plain ground when that style does not come. It tries
 * again when the connection or the downloaded regions change. `viewProps` go to the view.
 */
export function useBaseMap() {
  const { mapStyles } = useDevice().config;
  const night = useNight();
  const online = useOnline();
  const packs = useRegions((regions) => regions.heldAreas.length);
  const url = mapStyles[night ? 'night' : 'day'];
  const chances = `${online} ${packs}`;

  const [attempt, setAttempt] = useState({ url, status: 'loading' });
  const retry = () => setAttempt({ url, status: 'loading' });
  if (attempt.url !== url || (attempt.status === 'missing' && attempt.chances !== chances)) retry();
  const { status } = attempt;

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const source = packs ? 'pack' : online ? 'network' : 'cache';
    const timer = setTimeout(
      () => setAttempt({ url, status: 'missing', chances }),
      PATIENCE_MS[source],
    );
    return () => clearTimeout(timer);
  }, [status, url, online, packs, chances]);

  return {
    status,
    reason: online ? 'unreachable' : 'notDownloaded',
    retry,
    viewProps: {
      styleUrl: status === 'missing' ? null : url,
      ground: groundColor(night),
      onStyleLoaded: () => status === 'loading' && setAttempt({ url, status: 'ready' }),
    },
  };
}
