import { useLayerSwitches } from '../../context/stores.js';
import { CordonOverlay } from '../hazards/cordon/CordonOverlay.js';
import { LookUpRow } from '../hazards/cordon/CordonRows.js';
import { PlumeChip, RadarChip, WeatherChip } from '../hazards/HazardChips.js';
import { FeedRow, GaugesRow, PlumeRow } from '../hazards/HazardLayerRows.js';
import { GaugesOverlay, PlumeOverlay, RadarOverlay } from '../hazards/HazardOverlays.js';
import { IncidentsOverlay, SituationOverlay } from '../incidents/SituationOverlay.js';
import { DocumentLayerRows } from '../info/DocumentLayerRows.js';
import { DocumentOverlay } from '../info/DocumentOverlay.js';
import { CoverageOverlay } from '../regions/CoverageOverlay.js';
import { OwnMapBadge, OwnMapOverlay } from '../regions/OwnMap.js';
import { AvoidedAreasOverlay } from '../route/AvoidedAreasOverlay.js';
import { ClosuresOverlay } from '../route/closures/ClosuresOverlay.js';
import { ClosuresRow } from '../route/closures/ClosuresRow.js';
import { RouteOverlay } from '../route/RouteOverlay.js';
import { HydrantsOverlay, ObjectsOverlay, PositionOverlay } from './PlaceOverlays.js';

/**
 * Every layer of the map, from the ground up, by the name that `useMapLayer` takes. It may have:
 * - `Overlay`, which draws it, and `Chip`, which stands under the search bar. Both show while it is on.
 * - `Badge`, which says something of the map itself, and shares the incident's line.
 * - `on`, how its switch stands on a new device. A layer without one is always on.
 * - `row`, its place in the Layers sheet. The row is a switch with `icon` and the words
 *   `layers.NAME`, unless `<Row layer>` draws another.
 */
export const LAYERS = {
  ownMap: { Overlay: OwnMapOverlay, Badge: OwnMapBadge },
  coverage: { Overlay: CoverageOverlay },
  weather: { Chip: WeatherChip, on: false, row: 4, icon: 'partly-sunny', Row: FeedRow },
  radar: { Overlay: RadarOverlay, Chip: RadarChip, on: false, row: 5, icon: 'rainy', Row: FeedRow },
  documents: { Overlay: DocumentOverlay, row: 10, Row: DocumentLayerRows },
  avoided: { Overlay: AvoidedAreasOverlay },
  cordons: { Overlay: CordonOverlay, row: 7, Row: LookUpRow },
  plume: { Overlay: PlumeOverlay, Chip: PlumeChip, on: true, row: 6, icon: 'cloud', Row: PlumeRow },
  drawings: { Overlay: SituationOverlay, on: true, row: 3, icon: 'pencil' },
  route: { Overlay: RouteOverlay },
  closures: { Overlay: ClosuresOverlay, on: true, row: 9, icon: 'remove-circle', Row: ClosuresRow },
  hydrants: { Overlay: HydrantsOverlay, on: true, row: 1, icon: 'water' },
  objects: { Overlay: ObjectsOverlay, on: true, row: 2, icon: 'business' },
  gauges: { Overlay: GaugesOverlay, on: false, row: 8, icon: 'analytics', Row: GaugesRow },
  symbols: { Overlay: IncidentsOverlay },
  position: { Overlay: PositionOverlay },
  selection: {},
  editing: {},
};

/** `[name, component]` for each layer that is on and has that `part`: 'Overlay', 'Chip' or 'Badge'. */
export function useLayerParts(part) {
  const switches = useLayerSwitches((state) => state.layers);
  return Object.entries(LAYERS)
    .filter(([name, layer]) => layer[part] && switches[name])
    .map(([name, layer]) => [name, layer[part]]);
}
