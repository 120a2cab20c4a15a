import { useCallback } from 'react';
import { isPlaced } from '../../../domain/situation/incident.js';
import { useCameraActions } from '../../context/stores.js';

const SCENE_ZOOM = 16;

/** Gives the function that centers the map on an incident, if that has a position. */
export function useShowIncident() {
  const { moveTo } = useCameraActions();
  return useCallback(
    ({ lat, lon }) => {
      if (isPlaced({ lat })) moveTo({ center: { lat, lon }, zoom: SCENE_ZOOM });
    },
    [moveTo],
  );
}
