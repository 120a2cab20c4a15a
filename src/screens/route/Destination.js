import { needsPlace } from '../../../domain/situation/incident.js';
import { Notice } from '../../components/index.js';
import { useGuidance, useRecord, useText } from '../../context/stores.js';
import { DispatchText } from '../shared/DispatchText.js';
import { Scene } from '../shared/places/Scene.js';
import { useScene } from '../shared/places/useScene.js';
import { SceneHazards } from '../shared/preplan/Hazards.js';
import { PlanButtons } from './PlanButtons.js';

/** The `place` where the drive ends. That is its `incident` once the incident's place is sure. */
function useDestination() {
  const to = useGuidance((guidance) => guidance.to);
  const incident = useRecord(
    'incidents',
    useGuidance(({ incidentId }) => incidentId),
  );
  return { incident, place: incident && !needsPlace(incident) ? incident : to };
}

/** What dispatch has said of the incident that the drive is for. */
export function DestinationText() {
  const { t } = useText();
  const { incident } = useDestination();
  if (!incident) return null;
  return (
    <>
      <DispatchText incident={incident} withDrill />
      {needsPlace(incident) && <Notice icon="help-circle" message={t('candidates.unconfirmed')} />}
    </>
  );
}

export function DestinationHazards() {
  return <SceneHazards place={useDestination().place} />;
}

/** The plans where the drive ends, to be studied on the way. */
export function DestinationPlans() {
  const { incident, place } = useDestination();
  const { object } = useScene(place);
  return <PlanButtons incident={incident} documentIds={object?.documentIds} />;
}

/** The plans and the water where the drive ends. */
export function DestinationScene() {
  const { incident, place } = useDestination();
  return place === incident ? <Scene incident={incident} /> : <Scene place={place} />;
}
