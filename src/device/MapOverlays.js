import Mapbox from '@rnmapbox/maps';
import camelCase from 'lodash/camelCase.js';
import mapKeys from 'lodash/mapKeys.js';
import { memo } from 'react';

// A font that is in no pack hides all of its source's symbols. This one comes with the styles.
const PACKED_FONT = ['DIN Pro Medium', 'Arial Unicode MS Regular'];

const LAYERS = {
  circle: Mapbox.CircleLayer,
  fill: Mapbox.FillLayer,
  line: Mapbox.LineLayer,
  raster: Mapbox.RasterLayer,
  symbol: Mapbox.SymbolLayer,
};

function drawLayer({ id, type, filter, minzoom = 0, maxzoom = 24, layout, paint }) {
  const Layer = LAYERS[type];
  const style = mapKeys({ ...layout, ...paint }, (_, name) => camelCase(name));
  if (style.textField) style.textFont = PACKED_FONT;
  return (
    <Layer
      key={id}
      id={id}
      minZoomLevel={minzoom}
      maxZoomLevel={maxzoom}
      style={style}
      {...(filter && { filter })}
    />
  );
}

// Each render of a source serialises its data again.
const Overlay = memo(function Overlay({ id, type, data, url, coordinates, layers }) {
  return type === 'image' ? (
    <Mapbox.ImageSource id={id} url={url} coordinates={coordinates}>
      {layers.map(drawLayer)}
    </Mapbox.ImageSource>
  ) : (
    <Mapbox.ShapeSource id={id} shape={data}>
      {layers.map(drawLayer)}
    </Mapbox.ShapeSource>
  );
});

const outline = ({ id, filter, layout, paint }) => [
  id,
  Boolean(filter),
  Object.keys({ ...layout, ...paint }),
];

/**
 * Mapbox puts a new layer on top, wherever it stands in the tree, and cannot unset a filter or a
 * property. So an overlay's key holds the outline of all layers up to its own: when that changes,
 * it and those above it are mounted afresh, in order.
 */
export function MapOverlays({ overlays }) {
  const outlines = overlays.map(({ layers }) => layers.map(outline).join());
  return overlays.map(({ id, source, layers }, index) => (
    <Overlay key={outlines.slice(0, index + 1).join()} id={id} layers={layers} {...source} />
  ));
}
