import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { loginsWith } from '../../../dev/demo/logins.mjs';
import { createDemoDatabase } from '../../../dev/demo/seed.mjs';
import { startFeeds } from '../../../dev/feeds/index.mjs';
import { exportPreview, servePreview } from '../../../dev/machine/expo.mjs';
import { inRepo } from '../../../dev/machine/paths.mjs';
import { freePort, LOOPBACK } from '../../../dev/machine/ports.mjs';
import { dropDatabase } from '../../../dev/machine/postgres.mjs';
import { startTileServer } from '../../../dev/tiles/index.mjs';
import { prepareTown } from '../../../dev/town/index.mjs';

export const KEPT_STAGE = inRepo('.cache/stage.json');

export const throwawayName = () => `cordon_test_${randomBytes(6).toString('hex')}`;

async function serveExport() {
  const folder = inRepo('dev/dist');
  await exportPreview(folder);
  const server = express().use(express.static(folder)).listen(0, LOOPBACK);
  await once(server, 'listening');
  return { url: `http://${LOOPBACK}:${server.address().port}`, stop: () => server.close() };
}

/** What all browser tests share: the preview, tiles, feeds and a demo database to copy. */
export async function buildStage({ followEdits } = {}) {
  const template = throwawayName();
  const logins = loginsWith(randomBytes(12).toString('base64url'));
  const town = await prepareTown({ extract: process.env.DEMO_EXTRACT });
  const [preview, tiles, feeds] = await Promise.all([
    followEdits ? servePreview(await freePort()) : serveExport(),
    startTileServer({ town, port: await freePort() }),
    startFeeds({ town, port: await freePort() }),
    createDemoDatabase({ name: template, town, logins }),
  ]);
  return {
    facts: {
      previewUrl: preview.url,
      tilesUrl: tiles.url,
      feedSettings: feeds.env,
      template,
      logins,
      town,
    },
    close: () =>
      Promise.all([preview.stop(), tiles.close(), feeds.close(), dropDatabase(template)]),
  };
}
