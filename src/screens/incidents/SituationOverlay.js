import mapValues from 'lodash/mapValues.js';
import { memo, useMemo, useState } from 'react';
import { markOf } from '../../../domain/situation/triage.js';
import {
  useCollection,
  useDrafting,
  useHasRole,
  useNight,
  useSituation,
  useText,
  useToolActions,
  useTools,
} from '../../context/stores.js';
import { conflictMarks } from '../../services/incidents/conflictLayer.js';
import { createSourceKeeper } from '../../services/map/descriptions.js';
import { incidentLayer } from '../../services/incidents/incidentLayer.js';
import { situationLayers } from '../../services/incidents/situationLayer.js';
import { topTool } from '../../stores/map/tools.js';
import { useMapLayer } from '../shared/map/useMapLayer.js';
import { Draft } from './situation/Draft.js';
import { Grips } from './situation/Grips.js';
import { PenSurface } from './situation/PenSurface.js';
import { useSituationLook } from './useSituationLook.js';
import { useByUrgency, useIsAssigned } from './triageHooks.js';

/** A pin for each open incident. */
export function IncidentsOverlay() {
  const activeId = useSituation((situation) => situation.incidentId);
  const { peek } = useToolActions();
  const { t } = useText();
  const night = useNight();
  const all = useCollection('incidents');
  const open = useByUrgency();
  const isAssigned = useIsAssigned();
  const description = useMemo(
    () => ({
      ...incidentLayer(open, { activeId, isAssigned, markOf: (one) => markOf(one, all), t, night }),
      onPress: ({ properties: { id } }) => peek('incident', { id }),
    }),
    [open, all, activeId, isAssigned, t, night, peek],
  );
  useMapLayer('incidents', 'symbols', open.length > 0 ? description : null);
  return null;
}

// `rank` keeps the fresh batch above the settled one.
const Batch = memo(function Batch({ name, rank, look }) {
  const { peek } = useToolActions();
  const items = useSituation(({ batches }) => batches[name]);
  const [keepSources] = useState(createSourceKeeper);
  const { areas, drawings, symbols } = useMemo(() => {
    const layers = mapValues(situationLayers(`situation-${name}`, items, look), keepSources);
    const open = ({ properties: { id } }) => peek('situationItem', { id });
    return {
      areas: layers.areas,
      drawings: { ...layers.drawings, onPress: open },
      symbols: { ...layers.symbols, onPress: open, onLongPress: open },
    };
  }, [name, items, look, peek, keepSources]);
  useMapLayer(`situation-areas-${rank}`, 'drawings', areas);
  useMapLayer(`situation-drawings-${rank}`, 'drawings', drawings);
  useMapLayer(`situation-symbols-${rank}`, 'symbols', symbols);
  return null;
});

function ConflictMarks() {
  const items = useSituation((situation) => situation.items);
  const conflicts = useCollection('conflicts');
  useMapLayer(
    'situation-conflicts',
    'selection',
    useMemo(() => conflictMarks(items, conflicts), [items, conflicts]),
  );
  return null;
}

/** Lies over the map and takes the drags that edit the situation. All others reach the map. */
function GestureLayer() {
  const tool = useTools((map) => topTool(map)?.name);
  const mode = useDrafting(({ mode, selectedId }) => (selectedId ? 'select' : mode));
  const placing = useDrafting(({ sign }) => sign !== null);
  const drafting = useDrafting(({ draft }) => draft.points.length > 0);
  if (tool === 'draw' && drafting) return <Draft />;
  if (tool === 'draw' && mode === 'freehand') return <PenSurface />;
  const gripping = { draw: mode === 'select', symbols: !placing, situationItem: true };
  return !tool || gripping[tool] ? <Grips toolless={!tool} /> : null;
}

/** The active incident's situation, with the gestures that edit it. */
export function SituationOverlay() {
  const look = useSituationLook();
  const canCommand = useHasRole('commander');
  if (useSituation(({ incidentId }) => incidentId === null)) return null;
  return (
    <>
      {['settled', 'fresh'].map((name, rank) => (
        <Batch key={name} name={name} rank={rank} look={look} />
      ))}
      <ConflictMarks />
      {canCommand && <GestureLayer />}
    </>
  );
}
