import { useEffect, useEffectEvent } from 'react';
import { isPlaced } from '../../../domain/situation/incident.js';
import {
  useCameraActions,
  useGuidance,
  useGuidanceActions,
  useIncidentStore,
  usePositionActions,
  usePositionStore,
  useToolActions,
} from '../../context/stores.js';
import { incidentPlace } from '../../services/map/place.js';
import { ArrivedSheet } from './ArrivedSheet.js';
import { StartSheet } from './StartSheet.js';
import { UnderWay } from './UnderWay.js';

/** Guides to `to`. Without one it shows the drive under way, or leads to the active incident. */
export function NavigateTool({ to }) {
  const incident = useIncidentStore();
  const toolActions = useToolActions();
  const cameraActions = useCameraActions();
  const position = usePositionStore();
  const positionActions = usePositionActions();
  const status = useGuidance((state) => state.status);
  const { start, end } = useGuidanceActions();

  function leave() {
    const { closeTool } = toolActions;
    const { setFollowing, moveTo } = cameraActions;
    end();
    setFollowing(false);
    moveTo({ bearing: 0 });
    closeTool();
  }

  const begin = useEffectEvent(() => {
    const { active } = incident.getState();
    if (position.getState().permission !== 'granted') positionActions.request();
    if (to) start(to);
    else if (!['idle', 'arrived'].includes(status)) return;
    else if (active && isPlaced(active)) start(incidentPlace(active));
    else end();
  });
  useEffect(() => begin(), []);

  if (status === 'arrived') return <ArrivedSheet onClose={leave} />;
  if (status === 'idle' || status === 'locating') {
    return <StartSheet onClose={leave} />;
  }
  return <UnderWay onEnd={leave} />;
}
