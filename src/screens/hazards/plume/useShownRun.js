import { useEffect } from 'react';
import { bboxOf } from '../../../../domain/geo.js';
import { fromPosition } from '../../../../domain/geojson.js';
import { cautionAreaOf } from '../../../../domain/plume.js';
import {
  useCameraActions,
  useHazardViewActions,
  useLayerSwitchActions,
} from '../../../context/stores.js';

const SETTLE_MS = 300;

/** Draws the form's run in place of the saved run `id`, and brings it into view once its values rest. */
export function useShownRun(id, { run, values: { lat, lon } }) {
  const layerSwitchActions = useLayerSwitchActions();
  const cameraActions = useCameraActions();
  const { setPlumeDraft } = useHazardViewActions();

  useEffect(() => {
    layerSwitchActions.setLayer('plume', true);
    return () => setPlumeDraft(null);
  }, [setPlumeDraft, layerSwitchActions]);

  useEffect(() => {
    setPlumeDraft({ id, lat, lon, run });
    if (!run) return undefined;
    const [outline] = cautionAreaOf(run).geometry.coordinates;
    const timer = setTimeout(() => cameraActions.fit(bboxOf(outline.map(fromPosition))), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [setPlumeDraft, cameraActions, id, lat, lon, run]);
}
