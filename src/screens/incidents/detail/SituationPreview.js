import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { itemsOf, situationBbox } from '../../../../domain/situation/incident.js';
import { useCollection } from '../../../context/stores.js';
import { flameLayer } from '../../../services/incidents/incidentLayer.js';
import { situationLayers } from '../../../services/incidents/situationLayer.js';
import { MapPreview } from '../../shared/map/MapPreview.js';
import { useSituationLook } from '../useSituationLook.js';

const SHARE_OF_HEIGHT = 0.3;

export function SituationPreview({ incident }) {
  const { height } = useWindowDimensions();
  const look = useSituationLook();
  const drawings = useCollection('drawings');
  const symbols = useCollection('symbols');
  const { bbox, descriptions } = useMemo(() => {
    const items = itemsOf({ drawings, symbols }, incident.id);
    const layers = situationLayers('preview', items, look);
    return {
      bbox: situationBbox(incident, items),
      descriptions: [
        layers.areas,
        layers.drawings,
        flameLayer('preview', incident),
        layers.symbols,
      ],
    };
  }, [drawings, symbols, incident, look]);
  return (
    bbox && (
      <MapPreview
        descriptions={descriptions}
        bbox={bbox}
        padding={0}
        style={{ height: height * SHARE_OF_HEIGHT }}
      />
    )
  );
}
