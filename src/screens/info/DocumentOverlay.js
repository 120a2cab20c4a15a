import { useMemo } from 'react';
import { useDocumentLayers, useNight, useToolActions } from '../../context/stores.js';
import { documentLayer } from '../../services/library/documentLayer.js';
import { useMapLayer } from '../shared/map/useMapLayer.js';

function DocumentLayer({ id, features }) {
  const night = useNight();
  const { peek } = useToolActions();
  const description = useMemo(
    () => ({
      ...documentLayer(id, features, night),
      onPress: ({ properties: { index } }) => peek('documentLayer', { id, index }),
    }),
    [id, features, night, peek],
  );
  useMapLayer(`document-${id}`, 'documents', description);
  return null;
}

export function DocumentOverlay() {
  const layers = useDocumentLayers((state) => state.layers);
  return Object.entries(layers).map(
    ([id, { features }]) => features && <DocumentLayer key={id} id={id} features={features} />,
  );
}
