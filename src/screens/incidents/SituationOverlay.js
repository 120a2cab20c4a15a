import mapValues from 'lodash/mapValues.js';
import { memo, useMemo, useState } from 'react';
import {
  useHasRole,
  useLayerSwitches,
  useRecords,
  useSituation,
  useToolActions,
} from '../../context/stores.js';
import { conflictMarks } from '../../services/incidents/conflictLayer.js';
import { createSourceKeeper } from '../../services/incidents/descriptions.js';
import { incidentLayer } from '../../services/incidents/incidentLayer.js';
import { situationLayers } from '../../services/incidents/situationLayer.js';
import { ORDER, useMapLayer } from '../map/useMapLayer.js';
import { GestureLayer } from './situation/GestureLayer.js';
import { useOpenIncidents } from './useOpenIncidents.js';
import { useSituationLook } from './useSituationLook.js';

function Flames({ activeId }) {
  const { peek } = useToolActions();
  const open = useOpenIncidents();
  const description = useMemo(
    () => ({
      ...incidentLayer('incidents', open, activeId),
      onPress: ({ properties }) => peek('incident', { choosing: properties.id !== activeId }),
    }),
    [open, activeId, peek],
  );
  useMapLayer('incidents', ORDER.symbols, open.length > 0 ? description : null);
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
  useMapLayer(`situation-areas-${rank}`, ORDER.drawings, areas);
  useMapLayer(`situation-drawings-${rank}`, ORDER.drawings, drawings);
  useMapLayer(`situation-symbols-${rank}`, ORDER.symbols, symbols);
  return null;
});

function ConflictMarks() {
  const items = useSituation((situation) => situation.items);
  const conflicts = useRecords((records) => records.conflicts);
  useMapLayer(
    'situation-conflicts',
    ORDER.selection,
    useMemo(() => conflictMarks(items, conflicts), [items, conflicts]),
  );
  return null;
}

/** The open incidents, and the active one's situation with the gestures that edit it. */
export function SituationOverlay() {
  const look = useSituationLook();
  const canCommand = useHasRole('commander');
  const activeId = useSituation((situation) => situation.incidentId);
  const shown = useLayerSwitches((map) => map.layers.drawings) && activeId !== null;
  return (
    <>
      <Flames activeId={activeId} />
      {shown &&
        ['settled', 'fresh'].map((name, rank) => (
          <Batch key={name} name={name} rank={rank} look={look} />
        ))}
      {shown && <ConflictMarks />}
      {shown && canCommand && <GestureLayer />}
    </>
  );
}
