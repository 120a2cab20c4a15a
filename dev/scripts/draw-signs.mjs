// Draws the tactical signs and the situation's marks into assets/signs/, with their index.
import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { erzeugeTaktischesZeichen } from 'taktische-zeichen-core';
import { SIGN_CODES, SIGN_SIZE } from '../../domain/situation/signs.js';
import { findChromium } from '../machine/chromium.mjs';
import { ICON_FONT, MARKS } from './signs/marks.mjs';
import { RECIPES } from './signs/recipes.mjs';

const FOLDER = new URL('../../assets/signs/', import.meta.url);
const SCALE = 3;

// A white rim keeps black strokes legible on the night map.
const RIM = `<svg width="0" height="0" style="position: absolute"><filter id="rim">
  <feGaussianBlur in="SourceAlpha" stdDeviation="1.3"/>
  <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  0 0 0 22 -0.7"/>
  <feMerge><feMergeNode/><feMergeNode in="SourceGraphic"/></feMerge>
</filter></svg>`;

const STYLE = `<style>${ICON_FONT}
  body { margin: 0; display: flex }
  .sign { width: 100vw; height: 100vh; display: grid; place-items: center; filter: url(#rim) }
  .sign svg { width: ${SIGN_SIZE - 8}px; height: ${SIGN_SIZE - 18}px; overflow: visible }
  .plate svg { width: 34px; height: 34px; padding: 4px; border: 1px solid; border-radius: 9px; background: white }
</style>`;

function sign(code) {
  const svg = erzeugeTaktischesZeichen(RECIPES[code]).toString();
  // A sign without a base shape is bare strokes, which a busy map would swallow.
  const look = RECIPES[code].grundzeichen ? 'sign' : 'sign plate';
  return { width: SIGN_SIZE, height: SIGN_SIZE, html: `${RIM}<div class="${look}">${svg}</div>` };
}

const pictures = {
  ...Object.fromEntries([...SIGN_CODES, 'unknown'].map((code) => [`sign-${code}`, sign(code)])),
  ...MARKS,
};

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ deviceScaleFactor: SCALE });
for (const [name, { width, height, html }] of Object.entries(pictures)) {
  await page.setViewportSize({ width, height });
  await page.setContent(STYLE + html);
  await page.evaluate('document.fonts.ready');
  const shot = await page.screenshot({ omitBackground: true });
  const png = await sharp(shot).png({ compressionLevel: 9 }).toBuffer();
  await writeFile(new URL(`${name}.png`, FOLDER), png);
}
await browser.close();

const key = (name) => (name.includes('-') ? `'${name}'` : name);
const lines = Object.keys(pictures).map((name) => `  ${key(name)}: require('./${name}.png'),\n`);
await writeFile(
  new URL('index.js', FOLDER),
  `// Written by dev/scripts/draw-signs.mjs.\nexport const signImages = {\n${lines.join('')}};\n`,
);
