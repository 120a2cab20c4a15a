import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { bboxOf } from '../../../../domain/geo.js';
import { Button, ButtonRow, layouts } from '../../../components/index.js';
import { useNight, useText } from '../../../context/stores.js';
import { windowAround } from '../../../services/map/clusters.js';
import { KIND_OF, recordPlace } from '../../../services/map/place.js';
import { hydrantsLayer, objectsLayer } from '../../../services/map/placesLayer.js';
import { pinLayer } from '../../../services/map/selectionLayer.js';
import { MapPreview } from '../../shared/map/MapPreview.js';

const LAYERS = { objects: objectsLayer, hydrants: hydrantsLayer };
const PADDING = 48;

/** The map beside a list on a tablet. It frames the listed `places`, or the `chosen` one. */
export function PlaceListMap({ collection, places, chosen, showOnMap }) {
  const { t } = useText();
  const night = useNight();
  const [view, setView] = useState(null);
  const bbox = useMemo(() => bboxOf(chosen ? [chosen] : places), [chosen, places]);
  const drawn = useMemo(
    () => view && LAYERS[collection](places, windowAround(view), night),
    [collection, places, view, night],
  );
  const place = chosen && recordPlace(KIND_OF[collection], chosen, t);
  return (
    <View style={layouts.pane}>
      <MapPreview
        interactive
        bbox={bbox}
        padding={PADDING}
        descriptions={[drawn, place && pinLayer('chosen', place)]}
        onIdle={setView}
        style={layouts.fill}
      />
      {place && (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="create-outline"
            label={t('placeList.editChosen')}
            onPress={() => showOnMap('editPlace', { collection, id: place.id })}
          />
          <Button
            variant="secondary"
            icon="map-outline"
            label={t('placeList.openChosen')}
            onPress={() => showOnMap('place', { place })}
          />
        </ButtonRow>
      )}
    </View>
  );
}
