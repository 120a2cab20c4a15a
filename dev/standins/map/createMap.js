import { toPosition } from '../../../domain/geojson.js';
import { plainStyle } from '../../../src/services/map/layerParts.js';
import { ZOOMS } from '../../../domain/viewport.js';
import { probe } from '../../probe.js';
import { fetchMapResource } from '../mapPacks.js';
import { drawGroups } from './drawGroups.js';
import { throughPacks } from './library.js';
import { listenForTouches } from './touches.js';

const optionsFor = ({ center, zoom, bearing }) => ({ center: toPosition(center), zoom, bearing });

/** A MapLibre map that behaves as the phone's does. `props()` gives the view's latest props. */
export function createMap([maplibre, images], container, camera, props) {
  const { interactive, rotates, label } = props();
  const map = new maplibre.Map({
    container,
    ...optionsFor(camera),
    interactive,
    dragRotate: rotates,
    minZoom: ZOOMS.least,
    maxZoom: ZOOMS.most,
    maxPitch: 0,
    attributionControl: false,
    transformRequest: throughPacks,
    locale: { 'Map.Title': label },
    ...probe.mapOptions,
  });
  if (!rotates) map.touchZoomRotate.disableRotation();
  Object.assign(map.getCanvas().style, {
    position: 'absolute',
    outline: 'none',
    touchAction: interactive ? 'none' : 'auto',
  });
  probe.maps = [...(probe.maps ?? []), map];

  // Null while a style loads: as on the phone, our layers wait for it.
  let drawn = null;
  function draw() {
    if (!drawn) return;
    drawGroups(map, props().groups, drawn);
    drawn = props().groups;
  }

  map.on('style.load', () => {
    images.forEach((image) => map.addImage(...image));
    drawn = [];
    draw();
    props().onStyleLoaded();
  });
  map.on('move', ({ originalEvent }) => {
    const { lat, lng } = map.getCenter().wrap();
    const moved = { center: { lat, lon: lng }, zoom: map.getZoom(), bearing: map.getBearing() };
    props().onCamera(moved, Boolean(originalEvent));
  });
  // Base map tiles that cannot be had are everyday life offline. Faults in our layers are not.
  map.on('error', ({ error, sourceId }) => {
    if (!sourceId || drawn?.some(({ id }) => id === sourceId)) console.error(error);
  });
  map.on('dblclick', (event) => props().doubleTapZooms === false && event.preventDefault());
  listenForTouches(map, {
    onPress: (at) => props().onPress?.(at),
    onLongPress: (at) => props().onLongPress?.(at),
  });

  return {
    draw,
    moveTo: (to, duration) => map.easeTo({ ...optionsFor(to), duration }),
    /** Like Android, this never reports a style that fails to load. */
    async showStyle(url, ground, signal) {
      const style = url
        ? await fetchMapResource(url, signal)
            .then((bytes) => new Response(bytes).json())
            .catch(() => null)
        : plainStyle(ground);
      if (!style || signal.aborted) return;
      drawn = null;
      map.setStyle(style, { diff: false });
    },
    remove() {
      probe.maps = probe.maps.filter((other) => other !== map);
      map.remove();
    },
  };
}
