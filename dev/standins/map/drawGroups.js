import isEqual from 'lodash/isEqual.js';

const FONT = ['Nunito_700Bold'];

const withFont = (layer) =>
  layer.layout?.['text-field']
    ? { ...layer, layout: { ...layer.layout, 'text-font': FONT } }
    : layer;

function updateSource(target, source, before) {
  if (source.type === 'geojson') {
    if (source.data !== before.data) target.setData(source.data);
  } else if (!isEqual(source, before)) target.updateImage(source);
}

// MapLibre would cut tiles of an empty source too, at every move.
const visibilityOf = ({ data }) => (data?.features?.length === 0 ? 'none' : 'visible');

/** Takes a MapLibre map from the groups `before` to `groups`, touching only what differs. */
export function drawGroups(map, groups, before) {
  const kept = new Map();
  for (const old of before) {
    const next = groups.find(({ id }) => id === old.id);
    if (next && isEqual(next.layers, old.layers)) kept.set(old.id, old);
    else {
      old.layers.forEach(({ id }) => map.removeLayer(id));
      map.removeSource(old.id);
    }
  }
  let above;
  for (const { id, source, layers } of groups.toReversed()) {
    if (kept.has(id)) updateSource(map.getSource(id), source, kept.get(id).source);
    else {
      map.addSource(id, source);
      for (const layer of layers) map.addLayer(withFont(layer), above);
    }
    for (const layer of layers) {
      if (map.getLayoutProperty(layer.id, 'visibility') !== visibilityOf(source))
        map.setLayoutProperty(layer.id, 'visibility', visibilityOf(source), { validate: false });
    }
    above = layers[0].id;
  }
}
