import { useMemo } from 'react';
import { pinLayer } from '../../../services/map/selectionLayer.js';
import { useToolShown } from '../toolShown.js';
import { ORDER, useMapLayer } from '../useMapLayer.js';

/** Marks a place on the map while its sheet shows. */
export function usePin({ kind, lat, lon }) {
  const description = useMemo(() => pinLayer('place-pin', { kind, lat, lon }), [kind, lat, lon]);
  useMapLayer('place-pin', ORDER.selection, useToolShown() ? description : null);
}
