import { formatPoint } from '../coordinates.js';
import { pointFeature } from '../geojson.js';
import { preplanFacts } from '../preplans/preplan.js';
import { hydrant, mapObject } from '../schemas/places.js';

const features = (place) => [pointFeature(place)];

export const objects = {
  schema: mapObject,
  writer: 'admin',
  links: { documentIds: 'documents' },
  icon: 'business-outline',
  name: ({ name }) => name,
  facts: (object, { t, format }, find) => ({
    name: object.name,
    kind: t(`object.type.${object.type}`),
    address: object.address,
    position: formatPoint(object),
    notes: object.notes,
    number: object.ref,
    ...preplanFacts(object, { t, format }),
    plans: object.documentIds
      .map((id) => find('documents', id)?.title)
      .filter(Boolean)
      .join(', '),
  }),
  features,
};

export const hydrants = {
  schema: hydrant,
  writer: 'admin',
  icon: 'water-outline',
  name: ({ ref }) => ref,
  facts: (place, { t, format }) => ({
    kind: t(`hydrant.kind.${place.kind}`),
    status: t(`hydrant.status.${place.status}`),
    flow: place.flowLpm && format.flow(place.flowLpm),
    diameter: place.diameterMm && format.diameter(place.diameterMm),
    pressure: place.pressureBar && format.pressure(place.pressureBar),
    inspected: place.inspectedOn && format.day(place.inspectedOn),
    notes: place.notes,
    position: formatPoint(place),
    number: place.ref,
  }),
  features,
};
