import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { objectsOf, plansOf } from '../../../test/support/planTree.mjs';
import { titleOf } from '../newDocument.js';
import { nameOf, parentOf } from '../paths.js';
import { matchPlans } from './matchPlans.js';

const OBJECTS = [
  ['hall', 'O-12', 'Rathaus', 'Hauptstraße 12, 07743 Jena'],
  ['mill', 'O-13', 'Müller Chemie', 'Hauptstraße 12a 07743 Jena'],
  ['kita1', 'O-20', 'Kindergarten', 'Am Anger 1'],
  ['kita2', 'O-21', 'Kindergarten', 'Bachweg 7'],
  ['school', 'O-30', 'Schule', 'Bachweg 9'],
  ['north', 'O-31', 'Schule Nord', 'Bachweg 9'],
  ['depot', '2', 'Mill Street depot', '12 Mill Street, Alderford'],
  ['luke', '2024', "St. Luke's", ''],
  ['dairy', '417', 'Goetheschule', ''],
  ['barn', 'A3', 'Hill barn', ''],
].map(([id, ref, name, address]) => ({ id, ref, name, address }));

const planAt = (path, page) => ({ folder: parentOf(path), title: titleOf(nameOf(path)), page });
const match = (plans, objects = OBJECTS) =>
  matchPlans(plans, objects, { firstPageOf: ({ page }) => page });

// A list holds the objects to choose from.
const CASES = [
  ['O-12/Feuerwehrplan.pdf', 'hall'],
  ['FW_o012_EG.pdf', 'hall'],
  ['O-120/Feuerwehrplan.pdf', []],
  ['O-1.pdf', []],
  ['BO-12.pdf', []],
  ['O-12a.pdf', ['hall']],
  ['O-12.1 Anbau.pdf', ['hall']],
  ['O-120 Rathaus/Plan.pdf', ['hall']],
  ['O-13 Rathaus/Plan.pdf', ['hall', 'mill']],
  ['Rathaus/O-13.pdf', ['hall', 'mill']],
  ['Feuerwehrplan Rathaus 1. OG.pdf', 'hall'],
  ['Altes Rathaus/Plan.pdf', ['hall']],
  ['Rathaus 2/Plan.pdf', ['hall']],
  ['Rathaus-Apotheke.pdf', ['hall']],
  ['MUELLER_CHEMIE_Tanklager.pdf', 'mill'],
  ['Müller Chemie Süd.pdf', ['mill']],
  ['Goethe-Schule/EG.pdf', 'dairy'],
  ['Hauptstr. 12/Plan.pdf', 'hall'],
  ['Hauptstrasse 12 A.pdf', 'mill'],
  ['Hauptstraße 12b.pdf', ['hall']],
  ['Hauptstraße 120.pdf', []],
  ['12 Mill St/plan.pdf', 'depot'],
  ['Fire plan Saint Lukes.pdf', 'luke'],
  ['Kindergarten/Plan.pdf', ['kita1', 'kita2']],
  ['Kindergarten/Bachweg 7.pdf', 'kita2'],
  ['Bachweg 9.pdf', ['north', 'school']],
  ['Schule/Schule Nord/Plan.pdf', 'north'],
  ['Schule/Oberdorf/Plan.pdf', ['school']],
  ['Plan 2.pdf', []],
  ['2024/Plan.pdf', ['luke']],
  ['02 Verwaltung/2024/Rathaus.pdf', 'hall'],
  ['417/Plan.pdf', 'dairy'],
  ['Objekt Nr. 2.pdf', 'depot'],
  ['Lageplan A3.pdf', ['barn']],
  ['constructor/__proto__.pdf', []],
  ['scan.pdf', 'mill', 'Feuerwehrplan Müller Chemie Hauptstraße 12a Blatt 2'],
  ['scan.pdf', ['hall', 'mill'], 'O-12, Zufahrt über Müller Chemie'],
  ['scan.pdf', [], 'Stand 2024 Raum 417'],
  ['O-12.pdf', 'hall', 'Nachbar: Müller Chemie'],
  ['O-120.pdf', ['hall'], 'Hauptstraße 12'],
  ['Kindergarten.pdf', 'kita1', 'Kindergarten, Am Anger 1'],
  ['Altes Rathaus.pdf', ['hall', 'mill'], 'Müller Chemie'],
  ['River flooding.pdf', ['barn'], 'Level 2 Staff the station. Fill sandbags at the hill barn.'],
  ['Storm.pdf', ['depot'], 'Saws are kept in the Mill Street depot, 12 Mill Street'],
  ['Hochwasser.pdf', ['mill'], 'Stufe 2 Müller Chemie stellt die Sandsäcke.'],
  ['Hochwasser.pdf', ['hall'], 'Der Stab tagt in O-12.'],
  ['scan.pdf', 'barn', 'Fire plan for the Hill barn'],
  ['scan.pdf', 'barn', 'Hill barn The key is at the gate.'],
  ['scan.pdf', 'kita1', 'Stand 2024 Objekt Kindergarten Am Anger 1'],
  ['Kindergarten.pdf', 'kita2', 'Die Zufahrt liegt am Bachweg 7.'],
];

for (const [path, expected, page] of CASES) {
  test(`${path}${page ? `, which reads "${page}"` : ''}`, async () => {
    const [{ sure, objectIds }] = await match([planAt(path, page)]);
    assert.deepEqual(sure ? objectIds[0] : objectIds.toSorted(), expected);
  });
}

test('an address on every first page is a letterhead', async () => {
  const letters = Array.from({ length: 20 }, () => planAt('Brief.pdf', 'Hauptstraße 12'));
  assert.ok((await match(letters)).every(({ sure }) => !sure));
});

test('whichever objects are missing, a plan is linked to its own or to none', async () => {
  const town = objectsOf(400).map((object) => ({ ...object, id: object.ref }));
  const plans = plansOf(town, 800);
  const check = async (objects) => {
    const matches = await match(
      plans.map(({ path }) => planAt(path)),
      objects,
    );
    matches.forEach(({ sure, objectIds }, at) => {
      const { object, path } = plans[at];
      assert.equal(sure && objectIds[0], objects.includes(object) && object.id, path);
    });
  };
  await check(town);
  await fc.assert(fc.asyncProperty(fc.shuffledSubarray(town), check), {
    seed: 17,
    numRuns: 10,
    endOnFailure: true,
  });
});
