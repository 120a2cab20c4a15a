import { once } from 'node:events';
import { createServer } from 'node:http';
import memoize from 'lodash/memoize.js';
import { LOOPBACK } from '../machine/ports.mjs';
import { gaugeItems, TIDE_STATION } from './gauges.mjs';
import { capabilities, frame, legend } from './radar.mjs';
import { currentWeather } from './weather.mjs';

const json = (value) => ['application/json', JSON.stringify(value)];

const pictureFor = memoize(
  (query) => (query.get('REQUEST') === 'GetMap' ? frame(query) : legend()),
  String,
);

async function answer(url, town) {
  if (url.pathname === '/v1/forecast') return json(currentWeather(url.searchParams, Date.now()));
  if (url.pathname === '/levels/items') return json(gaugeItems(url, town.center, Date.now()));
  if (url.pathname !== '/wms') throw new Error('There is no such source');
  return url.searchParams.get('REQUEST') === 'GetCapabilities'
    ? ['text/xml', capabilities(Date.now())]
    : ['image/png', await pictureFor(url.searchParams)];
}

/**
 * Invented weather, rain and water levels in the formats of real sources. `env` points a backend
 * at them, and `onRequest` hears of each request.
 */
export async function startFeeds({ town, port = 0, onRequest }) {
  const server = createServer(async (request, response) => {
    try {
      const url = new URL(request.url, `http://${request.headers.host}`);
      await onRequest?.(url);
      const [type, body] = await answer(url, town);
      response.writeHead(200, { 'Content-Type': type }).end(body);
    } catch (error) {
      response.writeHead(error.status ?? 400).end(error.message);
    }
  });
  await once(server.listen(port, LOOPBACK), 'listening');
  const origin = `http://${LOOPBACK}:${server.address().port}`;
  return {
    env: {
      WEATHER_URL: `${origin}/v1/forecast`,
      WEATHER_CREDIT: 'Demo weather (invented)',
      RADAR_URL: `${origin}/wms`,
      RADAR_LAYER: 'rain',
      GAUGES_URL: `${origin}/levels/items`,
      GAUGES_FIELDS: 'id=station,name=station_name,level=value,unit=unit,time=time',
      GAUGES_TIDAL: `pier=${TIDE_STATION}`,
      GAUGES_CREDIT: 'Demo gauges (invented)',
    },
    close: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  };
}
