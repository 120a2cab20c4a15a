import { needsPlace } from '../../../domain/situation/incident.js';
import { Notice } from '../../components/index.js';
import { useGuidance, useRecord, useText } from '../../context/stores.js';
import { DispatchText } from '../shared/DispatchText.js';
import { Scene } from '../shared/places/Scene.js';
import { useScene } from '../shared/places/useScene.js';
import { SceneHazards } from '../shared/preplan/Hazards.js';
import { PlanButtons } from './PlanButtons.js';

const useDrivenIncident = () =>
  useRecord(
    'incidents',
    useGuidance(({ incidentId }) => incidentId),
  );

/** What dispatch has said of the incident that the drive is for. */
export function DestinationText() {
  const { t } = useText();
  const incident = useDrivenIncident();
  if (!incident) return null;
  return (
    <>
      <DispatchText incident={incident} withDrill />
      {needsPlace(incident) && <Notice icon="help-circle" message={t('candidates.unconfirmed')} />}
    </>
  );
}

export function DestinationHazards() {
  const to = useGuidance((guidance) => guidance.to);
  const incident = useDrivenIncident();
  return <SceneHazards place={incident && !needsPlace(incident) ? incident : to} />;
}

/** The plans where the drive ends, to be studied on the way. */
export function DestinationPlans() {
  const to = useGuidance((guidance) => guidance.to);
  const incident = useDrivenIncident();
  const { object } = useScene(incident && !needsPlace(incident) ? incident : to);
  return <PlanButtons incident={incident} documentIds={object?.documentIds} />;
}

/** The plans and the water where the drive ends. */
export function DestinationScene() {
  const to = useGuidance((guidance) => guidance.to);
  const incident = useDrivenIncident();
  return incident && !needsPlace(incident) ? <Scene incident={incident} /> : <Scene place={to} />;
}
