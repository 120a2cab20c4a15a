import { useEffect } from 'react';
import { bboxOf } from '../../../../domain/geo.js';
import { fromPosition } from '../../../../domain/geojson.js';
import { cautionAreaOf } from '../../../../domain/plume.js';
import { useServices } from '../../../context/services.js';

const SETTLE_MS = 300;

/** Draws the form's run in place of the saved run `id`, and brings it into view once its values rest. */
export function useShownRun(id, { run, values: { lat, lon } }) {
  const { hazardView, map } = useServices();

  useEffect(() => {
    map.getState().setLayer('plume', true);
    return () => hazardView.setState({ plumeDraft: null });
  }, [hazardView, map]);

  useEffect(() => {
    hazardView.setState({ plumeDraft: { id, lat, lon, run } });
    if (!run) return undefined;
    const [outline] = cautionAreaOf(run).geometry.coordinates;
    const timer = setTimeout(
      () => map.getState().fit(bboxOf(outline.map(fromPosition))),
      SETTLE_MS,
    );
    return () => clearTimeout(timer);
  }, [hazardView, map, id, lat, lon, run]);
}
