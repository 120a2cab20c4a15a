// Runs the adapter on the library's own JavaScript, over the native modules that it mocks itself.
import '@rnmapbox/maps/setup-jest';
import Mapbox from '@rnmapbox/maps';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image, NativeModules, Platform } from 'react-native';
import { mapImages } from '../../assets/map/index.js';
import { MapView } from '../../src/device/MapView.js';
import { groupsOf } from '../../src/services/map/descriptions.js';
import { hydrantsLayer, objectsLayer } from '../../src/services/map/placesLayer.js';
import { positionLayer } from '../../src/services/map/positionLayer.js';
import { nearestLayer, pinLayer } from '../../src/services/map/selectionLayer.js';
import { createAndroidCamera } from '../doubles/androidCamera.js';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { mapboxToken: 'pk.test' } } }));

const { RNMBXModule, RNMBXCameraModule } = NativeModules;
const HERE = { lat: 50, lon: 8 };
const WINDOW = [7, 49, 9, 51, 16];
const STYLE = 'mapbox://styles/mapbox/streets-v12';
const pin = (id) => pinLayer(id, { kind: 'pin', ...HERE });

const natives = (pattern) =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && pattern.test(type));
const nativeMap = () => natives(/^RNMBXMapView$/)[0];
const layers = () => natives(/^RNMBX.*Layer$/);

const view = (descriptions, props) => (
  <MapView
    styleUrl={STYLE}
    ground="#232323"
    initialCamera={{ center: HERE, zoom: 15, bearing: 0 }}
    groups={groupsOf(descriptions)}
    credits={{ bottom: 120, left: 12 }}
    interactive
    rotates
    {...props}
  />
);

async function layOut() {
  await act(async () => {});
  const [frame] = natives(/^View$/).filter(({ props }) => props.onLayout);
  await act(async () =>
    frame.props.onLayout({ nativeEvent: { layout: { width: 390, height: 844 } } }),
  );
}

const loadFirstPicture = () => act(() => screen.UNSAFE_queryByType(Image)?.props.onLoadEnd());

async function show(descriptions = [], props = {}) {
  render(view(descriptions, props));
  await layOut();
  loadFirstPicture();
}

beforeAll(() => {
  // Both native modules have this event; the library's mock lacks it.
  RNMBXModule.EventTypes.CameraChanged = 'camerachanged';
  jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
});

test('no map is built until the token is set and telemetry is off', async () => {
  let accept;
  RNMBXModule.setAccessToken.mockReturnValue(new Promise((resolve) => (accept = resolve)));
  render(view([]));
  await act(async () => {});
  expect(screen.UNSAFE_queryByType(Mapbox.MapView)).toBeNull();
  expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();

  accept();
  await layOut();
  expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(nativeMap().props.styleURL).toBe(STYLE);
});

test('the plain ground takes the place of the hosted style', async () => {
  await show([pin('a')]);
  screen.rerender(view([pin('a')], { styleUrl: null }));
  expect(JSON.parse(nativeMap().props.styleURL).layers).toMatchObject([
    { paint: { 'background-color': '#232323' } },
  ]);
  expect(layers()).toHaveLength(1);
});

test('logo and attribution stand in the free corner, and the map is flat', async () => {
  await show([], { safeArea: { bottom: 34, left: 0 } });
  const bottom = Platform.OS === 'ios' ? 86 : 120;
  expect(nativeMap().props).toMatchObject({
    logoEnabled: true,
    attributionEnabled: true,
    logoPosition: { bottom, left: 12 },
    attributionPosition: { bottom },
    pitchEnabled: false,
    projection: 'mercator',
  });
});

test('layers use packed fonts and bundled pictures, and none of the parts that fail', async () => {
  const warn = jest.spyOn(console, 'warn');
  await show([
    hydrantsLayer([{ id: 'h', kind: 'pillar', ...HERE }], WINDOW),
    objectsLayer([{ id: 'o', type: 'school', name: 'School', ...HERE }], WINDOW, false),
    positionLayer({ ...HERE, accuracyM: 5 }),
    nearestLayer(HERE, []),
    pin('pin'),
  ]);
  const texts = layers().filter(({ props }) => props.reactStyle.textField);
  expect(texts).toHaveLength(4);
  for (const { props } of texts)
    expect(JSON.stringify(props.reactStyle.textFont)).toContain('DIN Pro Medium');
  for (const { props } of layers()) {
    expect(props.aboveLayerID ?? props.belowLayerID ?? props.layerIndex).toBeUndefined();
    expect(props.minZoomLevel).toBeLessThan(props.maxZoomLevel);
  }
  expect(natives(/^RNMBXImages$/).map(({ props }) => props.images.pin)).toEqual([mapImages.pin]);
  expect(natives(/^RNMBX(Image|MarkerView|PointAnnotation|NativeUserLocation)$/)).toHaveLength(0);
  // A source that listens would swallow the map's own press.
  expect(natives(/ShapeSource/).some(({ props }) => props.hasPressListener)).toBe(false);
  expect(warn).not.toHaveBeenCalled();
});

test('an icon has its size and offset in points, though its picture has no scale', async () => {
  const {
    sources,
    layers: [layer],
  } = pin('a');
  const icon = (layout, id) => ({
    ...layer,
    id: `${id}`,
    layout: { 'icon-image': 'pin', ...layout },
  });
  const layouts = [
    { 'icon-offset': [25, -20] },
    { 'icon-size': ['get', 'size'] },
    { 'icon-size': ['interpolate', ['linear'], ['zoom'], 12, 0.75, 15, 3] },
    { 'icon-size': ['step', ['zoom'], 1.5, 12, 6] },
    { 'icon-text-fit': 'both' },
  ];
  await show([{ sources, layers: layouts.map(icon) }]);
  const styles = screen.UNSAFE_getAllByType(Mapbox.SymbolLayer).map(({ props }) => props.style);
  expect(styles[0].iconOffset).toEqual([75, -60]);
  expect(styles.map(({ iconSize }) => iconSize)).toEqual([
    1 / 3,
    ['/', ['get', 'size'], 3],
    ['interpolate', ['linear'], ['zoom'], 12, 0.25, 15, 1],
    ['step', ['zoom'], 0.5, 12, 2],
    undefined,
  ]);
});

test('data is serialised only when it changes, and then stays in its layer', async () => {
  const still = pin('still');
  const toJSON = jest.fn(() => ({ type: 'FeatureCollection', features: [] }));
  still.sources.still.data = { toJSON };
  await show([pin('moving'), still]);
  const before = layers();
  toJSON.mockClear();
  screen.rerender(view([pinLayer('moving', { kind: 'pin', lat: 51, lon: 9 }), still]));
  expect(toJSON).not.toHaveBeenCalled();
  expect(natives(/ShapeSource/)[0].props.shape).toContain('[9,51]');
  expect(layers().every((layer) => before.includes(layer))).toBe(true);
});

test('a layer that comes later lies in its place, though Mapbox adds each on top', async () => {
  await show([pin('low'), pin('high')]);
  const before = layers();
  screen.rerender(view([pin('low'), pin('middle'), pin('high')]));
  const stacked = [
    ...before.filter((layer) => layers().includes(layer)),
    ...layers().filter((layer) => !before.includes(layer)),
  ];
  expect(stacked.map(({ props }) => props.id)).toEqual(['low', 'middle', 'high']);
  expect(stacked[0] === before[0]).toBe(true);
});

test.each([{ filter: ['has', 'name'] }, { paint: { 'icon-opacity': 0.5 } }])(
  '%j is never unset on a mounted layer',
  async (extra) => {
    const plain = pin('a');
    await show([{ ...plain, layers: [{ ...plain.layers[0], ...extra }] }]);
    const [before] = layers();
    screen.rerender(view([plain]));
    expect(layers()[0] === before).toBe(false);
  },
);

test('touches and the camera arrive as plain points', async () => {
  const [onLongPress, onCamera] = [jest.fn(), jest.fn()];
  await show([], { onLongPress, onCamera });
  const send = (name, payload) =>
    nativeMap().props[name]({ nativeEvent: { payload: JSON.stringify(payload) } });
  send('onLongPress', {
    geometry: { coordinates: [8, 50] },
    properties: { screenPointX: 10, screenPointY: 20 },
  });
  send('onCameraChanged', {
    properties: { center: [8, 50], zoom: 12, heading: 45 },
    gestures: { isGestureActive: true },
  });
  expect(onLongPress).toHaveBeenCalledWith({ ...HERE, x: 10, y: 20 });
  expect(onCamera).toHaveBeenCalledWith({ center: HERE, zoom: 12, bearing: 45 }, true);
});

test('of the moves asked for before the map exists, the last is made', async () => {
  const ref = createRef();
  render(view([], { ref }));
  for (const zoom of [9, 11]) ref.current.moveTo({ center: HERE, zoom, bearing: 0 }, 400);
  await layOut();
  expect(RNMBXCameraModule.updateCameraStop.mock.calls).toMatchObject(
    Array(Platform.OS === 'android' ? 2 : 1).fill([1, { zoom: 11, duration: 0 }]),
  );
});

test('iOS is sent to its goal once more after a move, unless a hand has taken over', async () => {
  const ref = createRef();
  await show([], { ref, onCamera() {} });
  jest.useFakeTimers();
  const moveTo = (zoom, ms) => ref.current.moveTo({ center: HERE, zoom, bearing: 0 }, ms);
  function laterStops() {
    RNMBXCameraModule.updateCameraStop.mockClear();
    jest.advanceTimersByTime(1000);
    return RNMBXCameraModule.updateCameraStop.mock.calls.map(([, stop]) => stop);
  }

  moveTo(9, 400);
  moveTo(11, 0);
  expect(laterStops()).toMatchObject(Platform.OS === 'ios' ? [{ zoom: 11, duration: 0 }] : []);

  moveTo(12, 400);
  const payload = { properties: { center: [8, 50] }, gestures: { isGestureActive: true } };
  nativeMap().props.onCameraChanged({ nativeEvent: { payload } });
  expect(laterStops()).toEqual([]);
  jest.useRealTimers();
});

test('iOS loads one picture before Mapbox loads them all at once', async () => {
  render(view([pin('a')]));
  await layOut();
  expect(natives(/^RNMBXImages$/)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  loadFirstPicture();
  expect(natives(/^(RNMBXImages|Image)$/).map(({ type }) => type)).toEqual(['RNMBXImages']);
});

if (Platform.OS === 'android') {
  describe('the camera', () => {
    const BERLIN = { center: { lat: 52.52, lon: 13.4 }, zoom: 16, bearing: 0 };
    const ref = createRef();
    let [camera, heard] = [];

    beforeEach(async () => {
      heard = [];
      await show([], { ref, onCamera: (seen) => heard.push(seen) });
      camera = createAndroidCamera((type, payload) => {
        const { onCameraChanged, onMapChange } = nativeMap().props;
        (type === 'MapIdle' ? onMapChange : onCameraChanged)({ nativeEvent: { type, payload } });
      });
      RNMBXCameraModule.updateCameraStop.mockImplementation((_tag, stop) => camera.jump(stop));
    });
    afterEach(() => RNMBXCameraModule.updateCameraStop.mockReset());

    test('lands on its goal after a jump from the whole world', () => {
      ref.current.moveTo(BERLIN, 0);
      expect(camera.state).toMatchObject({ center: [13.4, 52.52], zoom: 16 });
    });

    test('is never reported with the zoom from before a jump', () => {
      ref.current.moveTo(BERLIN, 0);
      expect(heard).toEqual([BERLIN]);
    });

    test('is not reported where it stands before its first setting', () => {
      camera.change({});
      expect(heard).toEqual([{ center: HERE, zoom: 15, bearing: 0 }]);
    });

    test('is reported once where it comes to rest, though its last frame was dropped', () => {
      RNMBXCameraModule.updateCameraStop.mockReset();
      ref.current.moveTo(BERLIN, 400);
      camera.change({ zoom: 15.9 });
      camera.change({ zoom: 16 });
      camera.rest();
      camera.rest();
      expect(heard.map(({ zoom }) => zoom)).toEqual([15.9, 16]);
    });
  });
}
