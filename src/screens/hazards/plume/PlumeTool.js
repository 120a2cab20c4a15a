import { useState } from 'react';
import { useHazardViewActions } from '../../../context/stores.js';
import { usePlumeRuns } from '../usePlumeRuns.js';
import { PlumeSheet } from './PlumeSheet.js';

/** Opens a new run at `place`, or the saved run `id`, or else the incident's newest run. */
export function PlumeTool({ place, id }) {
  const { likelySource } = useHazardViewActions();
  const runs = usePlumeRuns();
  const [start] = useState(() => {
    const saved = place ? null : (runs.find((run) => run.id === id) ?? runs.at(-1));
    const { lat, lon } = place ?? likelySource();
    return saved ?? { lat, lon };
  });
  return <PlumeSheet start={start} />;
}
