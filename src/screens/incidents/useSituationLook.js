import { useMemo } from 'react';
import { useNight, useText } from '../../context/stores.js';
import { createFeatureMaker } from '../../services/incidents/situationFeatures.js';

/** What `situationLayers` needs to draw items in the user's units, by day or night. */
export function useSituationLook() {
  const { format } = useText();
  const night = useNight();
  return useMemo(
    () => ({ night, featuresOf: createFeatureMaker({ format, night }) }),
    [format, night],
  );
}
