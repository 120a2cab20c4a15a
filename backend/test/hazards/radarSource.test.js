import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import sharp from 'sharp';
import { Problem } from '../../../domain/Problem.js';
import { fetchFrame, fetchLegend } from '../../src/services/hazards/sources/wms.js';
import { readCapabilities } from '../../src/services/hazards/sources/wmsCapabilities.js';
import { observedTimes } from '../../src/services/hazards/sources/wmsTimes.js';
import { startSource } from './support.js';

const NOW = Date.parse('2026-07-01T12:22Z');
const BBOX = [6, 40, 10, 70];
const XML = `<WMS_Capabilities xmlns:xlink="x"><Service><Title>Weather &amp; Co</Title></Service><Capability>
  <Layer><CRS>EPSG:4326</CRS><CRS>EPSG:3857</CRS>
    <Layer><Name>coast</Name></Layer>
    <Layer><Name>group</Name><Layer><Name>a:rain</Name>
      <BoundingBox CRS="EPSG:4326" minx="45" miny="1" maxx="56" maxy="18"/>
      <Dimension name="time" default="current">2026-06-28T00:00:00Z/2026-07-01T14:10:00Z/PT5M</Dimension>
      <Dimension name="REFERENCE_TIME" default="current">2026-07-01T12:05:00Z,2026-07-01T12:10:00Z</Dimension>
      <Style><LegendURL><OnlineResource xlink:href="/key?a=1&amp;b=2"/></LegendURL></Style>
    </Layer></Layer>
  </Layer></Capability></WMS_Capabilities>`;

const clockTimes = (layer) =>
  observedTimes(layer, NOW).map((at) => new Date(at).toISOString().slice(11, 16));
const grey = (rows) =>
  sharp(Buffer.from(rows), { raw: { width: 1, height: rows.length, channels: 1 } })
    .png()
    .toBuffer();

test('a nested layer inherits from its parents', () => {
  const { times: _times, ...layer } = readCapabilities({ xml: XML, layer: 'a:rain' });
  assert.deepEqual(layer, {
    name: 'a:rain',
    version: '1.3.0',
    crs: 'EPSG:3857',
    referenceTime: '2026-07-01T12:10:00Z',
    coverage: [1, 45, 18, 56],
    legendUrl: '/key?a=1&b=2',
    credit: 'Weather & Co',
  });
});

test('frames after the reference time are forecasts, also once their time has come', () => {
  const times = clockTimes(readCapabilities({ xml: XML, layer: 'a:rain' }));
  assert.deepEqual([times.length, times[0], times.at(-1)], [22, '10:25', '12:10']);
});

test('lists, decades of steps, odd periods and times without a zone give the last two hours', () => {
  assert.deepEqual(
    clockTimes({
      times: '2026-07-01T11:50Z, 2026-07-01T09:50Z,\n2026-07-01T10:50:00,2026-07-01T12:50Z',
    }),
    ['10:50', '11:50'],
  );
  assert.equal(clockTimes({ times: '1995-01-01/2035-12-31/PT5M' }).at(-1), '12:20');
  assert.deepEqual(clockTimes({ times: '2026-07-01T11:54:00Z/current/PT12M' }), [
    '11:54',
    '12:06',
    '12:18',
  ]);
  assert.equal(clockTimes({ times: '2026-01-01/2027-01-01/PT1M' }).length, 25);
  assert.deepEqual(clockTimes({ times: '1995-01-01/2015-12-31/PT5M' }), []);
});

test('WMS 1.1.1 is read too', () => {
  const xml = `<WMT_MS_Capabilities><Capability><Layer><Name>r</Name><SRS>EPSG:31467 epsg:4326</SRS>
    <Dimension name="time"/><Extent name="time">2026-07-01T12:00:00Z</Extent></Layer></Capability></WMT_MS_Capabilities>`;
  const layer = readCapabilities({ xml, layer: 'r' });
  assert.deepEqual(
    [layer.version, layer.crs, clockTimes(layer)],
    ['1.1.1', 'EPSG:4326', ['12:00']],
  );
});

test('a wrong layer or a cut document is refused with its cause', () => {
  assert.throws(() => readCapabilities({ xml: XML, layer: 'snow' }), /no layer named snow/);
  assert.throws(() => readCapabilities({ xml: XML, layer: 'coast' }), /no time dimension/);
  assert.throws(() => readCapabilities({ xml: XML.slice(0, -60), layer: 'a:rain' }), {
    code: 'source_unreadable',
  });
});

test('any damage to a document gives past times or a named problem', () => {
  const property = fc.property(
    fc.nat(XML.length),
    fc.nat(12),
    fc.string({ maxLength: 4 }),
    (at, cut, added) => {
      try {
        const xml = XML.slice(0, at) + added + XML.slice(at + cut);
        const times = observedTimes(readCapabilities({ xml, layer: 'a:rain' }), NOW);
        return times.length <= 25 && times.every((time) => time <= NOW);
      } catch (error) {
        return error instanceof Problem;
      }
    },
  );
  fc.assert(property, { seed: 6, numRuns: 1000 });
});

test('an error with status 200, an empty reply and half a picture are no frames', async (t) => {
  const replies = [
    [
      '<?xml version="1.0"?><ogc:ServiceExceptionReport><ogc:ServiceException>time outside</ogc:ServiceException></ogc:ServiceExceptionReport>',
      /time outside/,
    ],
    ['', /not a whole picture/],
    [
      (await grey(Array.from({ length: 200 }, (_, row) => row ** 3 % 251))).subarray(0, 150),
      /not a whole picture/,
    ],
  ];
  for (const [body, message] of replies) {
    await assert.rejects(
      fetchFrame(
        await startSource(t, () => body),
        { version: '1.3.0', crs: 'EPSG:3857' },
        BBOX,
        NOW,
      ),
      message,
    );
  }
});

test('a layer in degrees is asked latitude first, and its rows are moved to Mercator', async (t) => {
  const source = await startSource(t, () => grey([...Array(50).fill(255), ...Array(50).fill(0)]));
  const png = await fetchFrame(source, { version: '1.3.0', crs: 'EPSG:4326' }, BBOX, NOW);
  const query = source.asked[0].searchParams;
  assert.deepEqual([query.get('BBOX'), query.get('TIME')], ['40,6,70,10', '2026-07-01T12:22:00Z']);
  // 55° north lies 60% of the way down from 70° to 40°.
  assert.equal((await sharp(png).extractChannel(0).raw().toBuffer()).indexOf(0), 60);
});

test('a legend on another server is not fetched', async (t) => {
  const [source, other] = await Promise.all([1, 2].map(() => startSource(t, () => grey([1, 2]))));
  const legend = await fetchLegend(source, { version: '1.3.0', legendUrl: other.url });
  assert.deepEqual(
    [legend.height, other.asked, source.asked[0].searchParams.get('REQUEST')],
    [2, [], 'GetLegendGraphic'],
  );
});
