import { once as event } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import cors from 'cors';
import express from 'express';
import once from 'lodash/once.js';
import { PbfWriter } from 'pbf';
import { MAX_ZOOM } from '../../domain/regions/tiles.js';
import { fingerprint } from '../machine/fingerprint.mjs';
import { cached, cacheFolder } from '../town/cache.mjs';
import { readShapes } from '../town/readShapes.mjs';
import { mapStyle } from './mapStyle.mjs';
import { createTileCutter } from './tileCutter.mjs';

const HOST = '127.0.0.1';

/**
 * Serves a town's `/styles/{day,night}.json` and `/tiles/{z}/{x}/{y}.pbf` on loopback, and many
 * tiles at once as `/tiles/pack?tiles=z/x/y,…`. A tile is cut when first asked for, and kept on disk.
 */
export async function startTileServer({ town: { pbfPath }, port = 0, bare }) {
  const folder = cacheFolder(import.meta.url, fingerprint([pbfPath]));
  const loadCutter = once(async () => createTileCutter(await readShapes(pbfPath)));
  const tileAt = (z, x, y) =>
    cached(join(folder, `${z}-${x}-${y}.pbf`), async () => (await loadCutter())(z, x, y));
  const app = express();
  const server = createServer(app).listen(port, HOST);
  await event(server, 'listening');
  const url = `http://${HOST}:${server.address().port}`;

  // The browser's own cache must never pass for a downloaded region.
  app.use(cors(), (req, res, next) => {
    res.set('Cache-Control', 'no-store');
    next();
  });
  app.get(/^\/styles\/(day|night)\.json$/, (req, res) =>
    res.json(mapStyle(req.params[0], url, { bare })),
  );
  app.get(/^\/tiles\/(\d+)\/(\d+)\/(\d+)\.pbf$/, async (req, res) => {
    const [z, x, y] = Object.values(req.params).map(Number);
    if (z > MAX_ZOOM || Math.max(x, y) >= 2 ** z) return res.sendStatus(404);
    res.type('application/x-protobuf').send(await tileAt(z, x, y));
  });
  app.get('/tiles/pack', async (req, res) => {
    const pack = new PbfWriter();
    for (const tile of req.query.tiles.split(','))
      pack.writeBytesField(1, await tileAt(...tile.split('/').map(Number)));
    res.type('application/x-protobuf').send(pack.finish());
  });

  return {
    url,
    async close() {
      server.close().closeAllConnections();
      await event(server, 'close');
    },
  };
}
