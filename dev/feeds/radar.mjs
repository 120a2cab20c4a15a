import sharp from 'sharp';
import { HOUR_MS, MINUTE_MS } from '../../domain/hazards/freshness.js';

const STEP_MS = 10 * MINUTE_MS;
const DRIFT_M_PER_S = 9;
// The showers start over after this long, since the sine of a huge number is slow.
const CYCLE_MS = 2400 * HOUR_MS;
// Rain is worked out on a coarser grid than the picture's, as a real radar's is.
const GRID = 300;

const SCALE = [
  { mmPerHour: 0.1, rgb: [153, 214, 255] },
  { mmPerHour: 1, rgb: [61, 155, 240] },
  { mmPerHour: 2, rgb: [46, 184, 92] },
  { mmPerHour: 5, rgb: [250, 220, 50] },
  { mmPerHour: 10, rgb: [250, 140, 30] },
  { mmPerHour: 30, rgb: [225, 40, 50] },
];

/** Like a weather service's, the layer runs on into forecasts after its reference time. */
export function capabilities(now) {
  const latest = Math.floor(now / STEP_MS) * STEP_MS;
  const at = (hours) => new Date(latest + hours * HOUR_MS).toISOString();
  return `<?xml version="1.0" encoding="UTF-8"?>
<WMS_Capabilities version="1.3.0" xmlns="http://www.opengis.net/wms">
  <Service><Name>WMS</Name><Title>Demo radar (invented rain)</Title></Service>
  <Capability>
    <Layer>
      <CRS>EPSG:3857</CRS>
      <Layer>
        <Name>rain</Name>
        <Dimension name="time" default="current" units="ISO8601">${at(-24)}/${at(2)}/PT10M</Dimension>
        <Dimension name="REFERENCE_TIME" default="${at(0)}" units="ISO8601">${at(0)}</Dimension>
      </Layer>
    </Layer>
  </Capability>
</WMS_Capabilities>`;
}

/** Showers as crossing waves, with x and y in kilometres. */
function mmPerHour(x, y) {
  const bands = Math.sin(x / 31 + y / 57 + Math.sin(y / 23)) + Math.sin(y / 37 - x / 71) / 2;
  const cells =
    Math.sin(x / 6.1 + 2 * Math.sin(y / 9.7)) * Math.sin(y / 5.3 + 2 * Math.sin(x / 13));
  const grain = Math.sin(x / 1.9 + y / 2.7) * Math.sin(y / 1.7 - x / 4.3);
  return Math.exp(2.3 * bands + 2.3 * cells + 0.6 * grain - 2.5);
}

export function frame(query) {
  const [west, south, east, north] = query.get('BBOX').split(',').map(Number);
  const drift = ((Date.parse(query.get('TIME')) % CYCLE_MS) / 1000) * DRIFT_M_PER_S;
  const pixels = Buffer.alloc(GRID * GRID * 4);
  for (let at = 0; at < GRID * GRID; at++) {
    const x = west + ((at % GRID) / GRID) * (east - west) - drift;
    const y = north - (Math.floor(at / GRID) / GRID) * (north - south);
    const rain = mmPerHour(x / 1000, y / 1000);
    if (!(rain >= SCALE[0].mmPerHour)) continue;
    const step = SCALE.findLast((each) => rain >= each.mmPerHour);
    pixels.set(step.rgb, at * 4);
    pixels[at * 4 + 3] = 255;
  }
  return sharp(pixels, { raw: { width: GRID, height: GRID, channels: 4 } })
    .resize(Number(query.get('WIDTH')), Number(query.get('HEIGHT')), { kernel: 'nearest' })
    .png()
    .toBuffer();
}

export function legend() {
  const steps = SCALE.map(
    (step, at) => `<rect x="${at * 88}" width="88" height="24" fill="rgb(${step.rgb})"/>
      <text x="${at * 88 + 2}" y="54">${step.mmPerHour}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="620" height="60" font-size="26"
    font-family="sans-serif">${steps.join('')}<text x="540" y="22">mm/h</text></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
