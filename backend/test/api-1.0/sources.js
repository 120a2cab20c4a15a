import { once } from 'node:events';
import { createServer } from 'node:http';
import sharp from 'sharp';
import { currentWeather } from '../../../dev/feeds/weather.mjs';
import { minutesAgo } from './client.js';

const time = minutesAgo(10);

const CAPABILITIES = `<WMS_Capabilities version="1.3.0"><Capability><Layer><Name>rain</Name>
  <CRS>EPSG:3857</CRS><Dimension name="time">${time}</Dimension></Layer></Capability></WMS_Capabilities>`;

const pointWith = (properties) =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: [{ type: 'Feature', geometry: { type: 'Point', coordinates: [9, 48] }, properties }],
  });

function radar(query) {
  if (query.get('REQUEST') === 'GetCapabilities') return CAPABILITIES;
  const [width, height] = ['WIDTH', 'HEIGHT'].map((side) => Number(query.get(side) ?? 20));
  return sharp({ create: { width, height, channels: 4, background: 'blue' } })
    .png()
    .toBuffer();
}

const ANSWERS = {
  '/forecast': (query) => JSON.stringify(currentWeather(query, Date.now())),
  '/wms': radar,
  '/levels': () => pointWith({ site: 'B', value: 1.5, time }),
  '/names': () => pointWith({ site: 'B', label: 'Bridge' }),
};

/** A source of each kind, and the settings of release 1.0 that name them. */
export async function startSources() {
  const server = createServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://source');
    response.end(await ANSWERS[pathname](searchParams));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  return {
    close: () => server.close().closeAllConnections(),
    env: {
      WEATHER_URL: `${origin}/forecast`,
      WEATHER_CREDIT: 'Weather office',
      RADAR_URL: `${origin}/wms`,
      RADAR_LAYER: 'rain',
      RADAR_CREDIT: 'Radar office',
      GAUGES_URL: `${origin}/levels?datetime={since}/..`,
      GAUGES_NAMES_URL: `${origin}/names`,
      GAUGES_FIELDS: 'id=site,name=label,level=value,time=time',
      GAUGES_UNIT: 'm',
      GAUGES_CREDIT: 'Water office',
    },
  };
}
