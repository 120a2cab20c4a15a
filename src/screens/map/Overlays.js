import { memo } from 'react';
import { Boundary } from '../../components/index.js';
import { HazardOverlay } from '../hazards/HazardOverlays.js';
import { SituationOverlay } from '../incidents/SituationOverlay.js';
import { DocumentOverlay } from '../info/DocumentOverlay.js';
import { CoverageOverlay } from '../regions/CoverageOverlay.js';
import { RoadsOverlay } from '../route/RoadsOverlay.js';
import { RouteOverlay } from '../route/RouteOverlay.js';
import { BrokenOverlay } from '../shared/fallbacks.js';
import { PlacesOverlay, PositionOverlay } from './PlaceOverlays.js';

const OVERLAYS = {
  RoadsOverlay,
  CoverageOverlay,
  HazardOverlay,
  DocumentOverlay,
  RouteOverlay,
  PlacesOverlay,
  PositionOverlay,
  SituationOverlay,
};

/** All that is drawn on the map whichever tool is open. One that fails takes no other with it. */
export const Overlays = memo(function Overlays() {
  return Object.entries(OVERLAYS).map(([name, Overlay]) => (
    <Boundary key={name} name={name} Fallback={BrokenOverlay}>
      <Overlay />
    </Boundary>
  ));
});
