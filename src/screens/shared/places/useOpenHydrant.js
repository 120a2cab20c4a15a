import { useText, useToolActions } from '../../../context/stores.js';
import { hydrantPlace } from '../../../services/map/place.js';

/** Gives the function that shows a hydrant's sheet over the open one. */
export function useOpenHydrant() {
  const { t } = useText();
  const { peek } = useToolActions();
  return (hydrant) => peek('place', { place: hydrantPlace(hydrant, t) }, { over: true });
}
