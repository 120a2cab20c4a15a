import { useEffect, useEffectEvent } from 'react';
import { bboxOf, growBbox } from '../../../domain/geo.js';
import { isPlaced } from '../../../domain/situation/incident.js';
import { Button, Sheet } from '../../components/index.js';
import {
  useCameraActions,
  useGuidance,
  useGuidanceActions,
  useIncidentActions,
  useIncidentStore,
  usePositionActions,
  usePositionStore,
  useText,
  useToolActions,
} from '../../context/stores.js';
import { incidentPlace } from '../../services/map/place.js';
import { DestinationHazards, DestinationScene, DestinationText } from './Destination.js';
import { HazardWarnings } from './HazardWarnings.js';
import { StartSheet } from './StartSheet.js';
import { UnderWay } from './UnderWay.js';

const SURROUNDINGS_M = 150;
const HOUSES_SHOW_FROM = 15;

/** What a crew needs as it gets off: the plans of the place, and water. */
function ArrivedSheet({ onClose }) {
  const { t } = useText();
  const to = useGuidance((guidance) => guidance.to);
  const { fit } = useCameraActions();
  useEffect(() => {
    fit(growBbox(bboxOf([to]), SURROUNDINGS_M), { minZoom: HOUSES_SHOW_FROM });
  }, [fit, to]);

  return (
    <Sheet
      roomy
      title={t('route.arrived')}
      subtitle={to.title}
      footer={<Button icon="checkmark" label={t('common.done')} onPress={onClose} />}
    >
      <HazardWarnings inSheet />
      <DestinationHazards />
      <DestinationText />
      <DestinationScene />
    </Sheet>
  );
}

/** Guides to `to`. Without one it shows the drive under way, or leads to the active incident. */
export function NavigateTool({ to }) {
  const incident = useIncidentStore();
  const { activate } = useIncidentActions();
  const { closeTool } = useToolActions();
  const { setFollowing, moveTo } = useCameraActions();
  const position = usePositionStore();
  const positionActions = usePositionActions();
  const status = useGuidance((state) => state.status);
  const { start, end } = useGuidanceActions();

  // Only the active incident's urgent notes sound, so a crew that drives to one joins it.
  function setOut(place) {
    if (place.incidentId) activate(place.incidentId);
    start(place);
  }

  function leave() {
    end();
    setFollowing(false);
    moveTo({ bearing: 0 });
    closeTool();
  }

  const begin = useEffectEvent(() => {
    const { active } = incident.getState();
    if (position.getState().permission !== 'granted') positionActions.request();
    if (to) setOut(to);
    else if (!['idle', 'arrived'].includes(status)) return;
    else if (active && isPlaced(active)) start(incidentPlace(active));
    else end();
  });
  useEffect(() => begin(), []);

  if (status === 'arrived') return <ArrivedSheet onClose={leave} />;
  if (status === 'idle' || status === 'locating') {
    return <StartSheet onStart={setOut} onClose={leave} />;
  }
  return <UnderWay onEnd={leave} />;
}
