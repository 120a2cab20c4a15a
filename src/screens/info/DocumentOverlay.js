import { useMemo } from 'react';
import { useAppStore } from '../../context/services.js';
import { documentLayer } from '../../services/library/documentLayer.js';
import { ORDER, useMapLayer } from '../map/useMapLayer.js';

function DocumentLayer({ id, features }) {
  const night = useAppStore('map', (map) => map.night);
  const peek = useAppStore('map', (map) => map.peek);
  const description = useMemo(
    () => ({
      ...documentLayer(id, features, night),
      onPress: ({ properties: { index } }) => peek('documentLayer', { id, index }),
    }),
    [id, features, night, peek],
  );
  useMapLayer(`document-${id}`, ORDER.document, description);
  return null;
}

export function DocumentOverlay() {
  const layers = useAppStore('documentLayers', (state) => state.layers);
  return Object.entries(layers).map(
    ([id, { features }]) => features && <DocumentLayer key={id} id={id} features={features} />,
  );
}
