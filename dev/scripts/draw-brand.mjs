// Draws the logo, the app icons and the splash picture into assets/.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const RING = 2 * Math.PI * 46;
const MARK = `
  <circle r="46" fill="none" stroke="#fff3e5" stroke-width="5.5" stroke-linecap="round"
    stroke-dasharray="${RING / 9 - 12} 12" transform="rotate(-82)"/>
  <path fill="#ff5252" fill-rule="evenodd" d="M-4-28C11-23 19-9 19 6C19 18 11 26 0 26S-19 18-19 8
    C-19-6-3-11-4-28ZM1 4C-2 9-7 11-7 16C-7 20-4 22 0 22S7 20 7 15C7 11 5 7 1 4Z"/>`;

function draw(name, size, extent, ground = 'none') {
  const box = [-extent, -extent, 2 * extent, 2 * extent];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${box.join(' ')}">
    <circle r="${2 * extent}" fill="${ground}"/>${MARK}</svg>`;
  const file = fileURLToPath(new URL(`../../assets/${name}.png`, import.meta.url));
  return sharp(Buffer.from(svg)).png().toFile(file);
}

await draw('logo', 512, 50);
await draw('icon', 1024, 68, '#2e2e2e');
await draw('icon-foreground', 1024, 92);
