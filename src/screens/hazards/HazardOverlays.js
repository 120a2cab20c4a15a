import { useMemo } from 'react';
import { useNow } from '../../components/index.js';
import {
  useGaugeFeed,
  useHazardView,
  useNight,
  useRadarFeed,
  useText,
  useToolActions,
} from '../../context/stores.js';
import { gaugesLayer } from '../../services/hazards/gaugesLayer.js';
import { gasSourcesLayer, plumeLayer } from '../../services/hazards/plumeLayer.js';
import { frameAt, radarLayer } from '../../services/hazards/radarLayer.js';
import { useMapLayer } from '../shared/map/useMapLayer.js';
import { usePlumeRuns } from './usePlumeRuns.js';

const STALE_CHECK_MS = 30_000;

export function RadarOverlay() {
  const time = useHazardView((view) => view.radarTime);
  const frame = useRadarFeed(({ frames }) => frameAt(frames, time));
  useMapLayer(
    'radar',
    'radar',
    useMemo(() => (frame ? radarLayer(frame) : null), [frame]),
  );
  return null;
}

export function GaugesOverlay() {
  const night = useNight();
  const text = useText();
  const now = useNow(STALE_CHECK_MS);
  const gauges = useGaugeFeed((feed) => feed.data);
  const { peek } = useToolActions();
  const description = useMemo(
    () => ({
      ...gaugesLayer(gauges ?? [], { now, night, text }),
      onPress: ({ properties: { id } }) => peek('gauge', { id }),
    }),
    [gauges, now, night, text, peek],
  );
  useMapLayer('gauges', 'gauges', description);
  return null;
}

/** The run that is being edited stands in for its saved self, and its legend carries the label. */
export function PlumeOverlay() {
  const night = useNight();
  const { t } = useText();
  const saved = usePlumeRuns();
  const draft = useHazardView((view) => view.plumeDraft);
  const [areas, sources] = useMemo(() => {
    if (!draft && !saved.length) return [null, null];
    const runs = [...saved.filter(({ id }) => id !== draft?.id), draft?.run].filter(Boolean);
    const label = draft ? null : t('plume.estimate');
    return [plumeLayer(runs, { night }), gasSourcesLayer(runs, { label, night })];
  }, [saved, draft, t, night]);
  useMapLayer('plume', 'plume', areas);
  useMapLayer('gas-sources', 'gauges', sources);
  return null;
}
