import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { readFeedsConfig } from '../../src/config/feeds.js';
import { fetchGaugeFeatures } from '../../src/services/hazards/sources/featurePages.js';
import { readGauges } from '../../src/services/hazards/sources/gaugeFeatures.js';
import { fetchCapabilities, fetchFrame } from '../../src/services/hazards/sources/wms.js';
import { readCapabilities } from '../../src/services/hazards/sources/wmsCapabilities.js';
import { startSource } from './support.js';

const AT = '2026-07-01T12:00:00+02:00';

/** A WMS that knows its layer only as `listed`. Gives the first frame of the operator's `layer`. */
async function frameFrom(t, { listed, layer, padding = () => 0 }) {
  const picture = sharp({ create: { width: 2, height: 2, channels: 3, background: 'blue' } });
  const server = await startSource(t, ({ searchParams: query }) => {
    if (query.get('REQUEST') === 'GetCapabilities') {
      return `<WMS_Capabilities><Capability><Layer><Name>${listed}</Name><CRS>EPSG:3857</CRS>
        <Dimension name="time">${AT}</Dimension></Layer></Capability></WMS_Capabilities>${' '.repeat(padding(query))}`;
    }
    return query.get('LAYERS') === listed
      ? picture.png().toBuffer()
      : '<ServiceExceptionReport><ServiceException>LayerNotDefined</ServiceException></ServiceExceptionReport>';
  });
  const source = { ...server, layer };
  const capabilities = readCapabilities({ xml: await fetchCapabilities(source), layer });
  return sharp(await fetchFrame(source, capabilities, [6, 47, 8, 49], AT)).metadata();
}

test('GeoMet, whose full list is over the limit, is asked for the one layer', async (t) => {
  const layer = 'RADAR_1KM_RRAI';
  const padding = (query) => (query.get('LAYER') === layer ? 0 : 31e6);
  assert.equal((await frameFrom(t, { listed: layer, layer, padding })).width, 2);
});

test('a layer is found with or without its workspace, but not in another', async (t) => {
  for (const [listed, layer] of [
    ['RADOLAN-RY', 'dwd:RADOLAN-RY'],
    ['dwd:RADOLAN-RY', 'RADOLAN-RY'],
  ])
    assert.equal((await frameFrom(t, { listed, layer })).width, 2);
  await assert.rejects(
    frameFrom(t, { listed: 'old:RY', layer: 'dwd:RY' }),
    /no layer named dwd:RY/,
  );
});

async function gaugesFrom(t, pages, GAUGES_FIELDS) {
  const { url, signal } = await startSource(t, ({ pathname }) => pages[pathname.slice(1)]);
  const [GAUGES_URL, GAUGES_NAMES_URL] = Object.keys(pages).map((path) => url + path);
  const source = {
    ...readFeedsConfig({ GAUGES_URL, GAUGES_NAMES_URL, GAUGES_FIELDS }).gauges,
    signal,
  };
  const { readings, otherUnits } = readGauges({
    ...(await fetchGaugeFeatures(source, new Date(AT))),
    source,
  });
  return [readings.map(({ name, lat, lon, levelCm }) => [name, lat, lon, levelCm]), otherUnits];
}

test('PEGELONLINE’s stations give the level among their series', async (t) => {
  const series = (shortname, unit, value) => ({
    shortname,
    unit,
    currentMeasurement: { timestamp: AT, value },
  });
  const station = (longname, ...timeseries) => ({
    number: longname,
    longname,
    latitude: 50.7,
    longitude: 7.1,
    timeseries,
  });
  const stations = [
    station('RIVER', series('Q', 'm³/s', 801), series('W', 'cm', 999)),
    station('CANAL', series('W', 'm+NN', 56.48)),
    station('LOCK', series('W', 'm+PNP', 4.1)),
    station('BROKEN', series('W', 'cm', 99999)),
    station('SILENT', { shortname: 'W', unit: 'cm' }),
    { number: 'NOWHERE', timeseries: [series('W', 'cm', 100)] },
  ];
  const fields =
    'id=number,name=longname,lat=latitude,lon=longitude,unit=timeseries.unit,level=timeseries.currentMeasurement.value,time=timeseries.currentMeasurement.timestamp';
  assert.deepEqual(await gaugesFrom(t, { 'stations.json': stations }, fields), [
    [
      ['RIVER', 50.7, 7.1, 999],
      ['CANAL (NN)', 50.7, 7.1, 5648],
      ['LOCK', 50.7, 7.1, 410],
    ],
    ['m³/s'],
  ]);
});

test('England’s measures take their names and places from its stations', async (t) => {
  const measure = (stationReference, unitName, value) => ({
    stationReference,
    label: `level-stage-i-15_min-${unitName}`,
    unitName,
    latestReading: { dateTime: AT, value },
  });
  const pages = {
    'id/measures': {
      meta: {},
      items: [measure('A', 'mASD', 0.308), measure('B', 'mAOD', 12.5), measure('C', 'mBDAT', 3)],
    },
    'id/stations': {
      items: [
        { stationReference: 'A', label: 'Weir', lat: 53.1, long: -1.2 },
        { stationReference: 'B', label: ['Quay', 'Old quay'], lat: [51.5, 51.6], long: 0.1 },
        { stationReference: 'C', label: 'Borehole', lat: 52, long: 0 },
      ],
    },
  };
  const fields =
    'id=stationReference,name=label,lat=lat,lon=long,unit=unitName,level=latestReading.value,time=latestReading.dateTime';
  assert.deepEqual(await gaugesFrom(t, pages, fields), [
    [
      ['Weir', 53.1, -1.2, 30.8],
      ['Quay (AOD)', 51.5, 0.1, 1250],
    ],
    ['mBDAT'],
  ]);
});
