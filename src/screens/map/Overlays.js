import { memo } from 'react';
import { HazardOverlay } from '../hazards/HazardOverlay.js';
import { SituationOverlay } from '../incidents/SituationOverlay.js';
import { DocumentOverlay } from '../info/DocumentOverlay.js';
import { CoverageOverlay } from '../regions/CoverageOverlay.js';
import { RoadsOverlay } from '../route/RoadsOverlay.js';
import { RouteOverlay } from '../route/RouteOverlay.js';
import { PlacesOverlay } from './PlacesOverlay.js';
import { PositionOverlay } from './PositionOverlay.js';

/** All that is drawn on the map whichever tool is open. */
export const Overlays = memo(function Overlays() {
  return (
    <>
      <RoadsOverlay />
      <CoverageOverlay />
      <HazardOverlay />
      <DocumentOverlay />
      <RouteOverlay />
      <PlacesOverlay />
      <PositionOverlay />
      <SituationOverlay />
    </>
  );
});
