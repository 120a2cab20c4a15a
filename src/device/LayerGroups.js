import Mapbox from '@rnmapbox/maps';
import camelCase from 'lodash/camelCase.js';
import mapKeys from 'lodash/mapKeys.js';
import { memo } from 'react';
import { PIXELS_PER_POINT } from '../../assets/mapImages.js';

// A font that is in no pack hides all of its source's symbols. This one comes with the styles.
const PACKED_FONT = ['DIN Pro Medium', 'Arial Unicode MS Regular'];

const LAYERS = {
  circle: Mapbox.CircleLayer,
  fill: Mapbox.FillLayer,
  line: Mapbox.LineLayer,
  raster: Mapbox.RasterLayer,
  symbol: Mapbox.SymbolLayer,
};

// Where a ramp's first output stands. A ramp by zoom has to stay outermost.
const FIRST_OUTPUT = { interpolate: 4, step: 2 };

function shrunk(size) {
  if (typeof size === 'number') return size / PIXELS_PER_POINT;
  const first = FIRST_OUTPUT[size[0]];
  if (!first) return ['/', size, PIXELS_PER_POINT];
  return size.map((part, at) => (at >= first && at % 2 === 0 ? shrunk(part) : part));
}

// A release build for iOS ignores the scale that a bundled picture is given, and takes each pixel
// for a point. So no picture has a scale, and its layer makes up for that.
const inPoints = ({ iconSize = 1, iconOffset = [0, 0] }) => ({
  iconSize: shrunk(iconSize),
  iconOffset: iconOffset.map((points) => points * PIXELS_PER_POINT),
});

function drawLayer({ id, type, filter, minzoom = 0, maxzoom = 24, layout, paint }) {
  const Layer = LAYERS[type];
  const style = mapKeys({ ...layout, ...paint }, (_, name) => camelCase(name));
  if (style.iconImage && !style.iconTextFit) Object.assign(style, inPoints(style));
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
const Group = memo(function Group({ id, type, data, buffer, url, coordinates, layers }) {
  return type === 'image' ? (
    <Mapbox.ImageSource id={id} url={url} coordinates={coordinates}>
      {layers.map(drawLayer)}
    </Mapbox.ImageSource>
  ) : (
    <Mapbox.ShapeSource id={id} shape={data} buffer={buffer}>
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
 * property. So a group's key holds the outline of all layers up to its own: when that changes,
 * it and those above it are mounted afresh, in order.
 */
export function LayerGroups({ groups }) {
  const outlines = groups.map(({ layers }) => layers.map(outline).join());
  return groups.map(({ id, source, layers }, index) => (
    <Group key={outlines.slice(0, index + 1).join()} id={id} layers={layers} {...source} />
  ));
}
