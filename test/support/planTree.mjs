// An invented town's objects, and their plans as an office would file them.
import { mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import range from 'lodash/range.js';

const STARTS =
  'Mühl Eich Lind Birk Stein Rosen Wald Berg Feld Bach Hasel Erl Weid Korn Salz Grün Tann Kirch'.split(
    ' ',
  );
const ENDS =
  'hof tal au heim brück dorf hain born rode furt see burg grund wiese stedt hausen eck moor'.split(
    ' ',
  );
const KINDS =
  'Schule Klinik Sägewerk Hotel Molkerei Kita Brauerei Spedition Museum Theater Druckerei Gießerei Tankstelle Bad Markt Halle'.split(
    ' ',
  );

const placeAt = (at) => STARTS[at % 18] + ENDS[Math.floor(at / 18) % 18];

export const objectsOf = (count) =>
  range(count).map((at) => ({
    ref: `O-${at + 1}`,
    name: `${KINDS[((at % 324) + Math.floor(at / 324)) % 16]} ${placeAt(at)}`,
    address: `${placeAt(at % 40)}straße ${1 + Math.floor(at / 40)}, 07743 Erlfurt`,
    lat: 50.9 + (at % 70) * 0.001,
    lon: 11.5 + Math.floor(at / 70) * 0.0015,
  }));

const FILINGS = [
  ({ ref, name }, sheet) => `Nach Nummer/${ref} ${name}/${sheet}`,
  ({ ref }, sheet) => `2024/${sheet}_O${ref.slice(2).padStart(4, '0')}`,
  ({ name }, sheet) => `01 Bestand/${name.normalize('NFD')}/${sheet}`,
  ({ address }, sheet) => `Straßen/${address.split(',')[0].replace('straße', 'str.')}/${sheet}`,
  ({ name }, sheet) => `Eingang/${sheet} ${name.replace('ü', 'ue').toUpperCase()} Stand 2023`,
];

/** `[{ path, object }]`: two plans for each of the first objects, filed in five ways. */
export const plansOf = (objects, count) =>
  range(count).map((at) => {
    const object = objects[at >> 1];
    const sheet = at % 2 ? 'Lageplan' : 'Feuerwehrplan';
    return { path: `${FILINGS[(at >> 1) % FILINGS.length](object, sheet)}.pdf`, object };
  });

/** Writes `{ path: content }` into a new temporary folder, and gives that folder's path. */
export async function writeTree(contents) {
  const top = await mkdtemp(join(tmpdir(), 'cordon-tree-'));
  for (const [path, content] of Object.entries(contents)) {
    await mkdir(dirname(join(top, path)), { recursive: true });
    await writeFile(join(top, path), content);
  }
  return top;
}
