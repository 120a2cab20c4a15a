import { once } from 'node:events';
import express from 'express';
import { DEMO_LOGINS } from '../../../dev/demo/logins.mjs';
import { startFeeds } from '../../../dev/feeds/index.mjs';
import { exportPreview } from '../../../dev/machine/expo.mjs';
import { LOOPBACK } from '../../../dev/machine/ports.mjs';
import { startTileServer } from '../../../dev/tiles/index.mjs';
import { prepareTown } from '../../../dev/town/index.mjs';
import { demoTemplate } from './demoTemplate.mjs';

async function serveExport({ minify }) {
  const server = express()
    .get('/preview.json', ({ headers }, response) =>
      response.type('json').send(new URLSearchParams(headers.cookie).get('preview')),
    )
    .use(express.static(await exportPreview({ minify })))
    .listen(0, LOOPBACK);
  await once(server, 'listening');
  return { url: `http://${LOOPBACK}:${server.address().port}`, close: () => server.close() };
}

/** What all browser tests share: the preview, tiles, feeds and a demo database to copy. */
export async function buildStage({ minify = false } = {}) {
  const logins = DEMO_LOGINS;
  const town = await prepareTown({ extract: process.env.DEMO_EXTRACT });
  const [preview, tiles, bareTiles, feeds, template] = await Promise.all([
    serveExport({ minify }),
    startTileServer({ town }),
    startTileServer({ town, bare: true }),
    startFeeds({ town }),
    demoTemplate({ town, logins }),
  ]);
  return {
    facts: {
      previewUrl: preview.url,
      tilesUrl: tiles.url,
      bareTilesUrl: bareTiles.url,
      feedSettings: feeds.env,
      template,
      logins,
      town,
    },
    close: () => Promise.all([preview, tiles, bareTiles, feeds].map((part) => part.close())),
  };
}
