import { useMemo } from 'react';
import { useNow } from '../../components/index.js';
import { useAppStore } from '../../context/services.js';
import { useText } from '../../context/text.js';
import { gaugesLayer } from '../../services/hazards/gaugesLayer.js';
import { plumeLayer } from '../../services/hazards/plumeLayer.js';
import { frameAt, radarLayer } from '../../services/hazards/radarLayer.js';
import { ORDER, useMapLayer } from '../map/useMapLayer.js';
import { usePlumeRuns } from './usePlumeRuns.js';

const STALE_CHECK_MS = 30_000;

function Radar() {
  const time = useAppStore('hazardView', (view) => view.radarTime);
  const frame = useAppStore('radar', ({ frames }) => frameAt(frames, time));
  useMapLayer(
    'radar',
    ORDER.radar,
    useMemo(() => (frame ? radarLayer(frame) : null), [frame]),
  );
  return null;
}

function Gauges({ night }) {
  const text = useText();
  const now = useNow(STALE_CHECK_MS);
  const gauges = useAppStore('gauges', (feed) => feed.data);
  const peek = useAppStore('map', (map) => map.peek);
  const description = useMemo(
    () => ({
      ...gaugesLayer(gauges ?? [], { now, night, text }),
      onPress: ({ properties: { id } }) => peek('gauge', { id }),
    }),
    [gauges, now, night, text, peek],
  );
  useMapLayer('gauges', ORDER.gauges, description);
  return null;
}

/** The run that is being edited stands in for its saved self. */
function Plumes({ night }) {
  const label = useText().t('plume.estimate');
  const saved = usePlumeRuns();
  const draft = useAppStore('hazardView', (view) => view.plumeDraft);
  const description = useMemo(() => {
    const runs = [...saved.filter(({ id }) => id !== draft?.id), draft?.run].filter(Boolean);
    return runs.length || draft ? plumeLayer(runs, { label, night }) : null;
  }, [saved, draft, label, night]);
  useMapLayer('plume', ORDER.plume, description);
  return null;
}

export function HazardOverlay() {
  const layers = useAppStore('map', (map) => map.layers);
  const night = useAppStore('map', (map) => map.night);
  return (
    <>
      {layers.radar && <Radar />}
      {layers.plume && <Plumes night={night} />}
      {layers.gauges && <Gauges night={night} />}
    </>
  );
}
