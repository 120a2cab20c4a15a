import assert from 'node:assert/strict';
import { test } from 'node:test';
import { meaningOf } from './words.js';

function assertMeans(field, meaning, words) {
  for (const word of words) assert.equal(meaningOf(field, word), meaning, word);
}

test('a negated status is never taken for its opposite', () => {
  assertMeans('status', 'defect', ['nicht in Betrieb', 'Out of service', 'niet in orde']);
  assertMeans('status', 'defect', ['indisponible', 'n.i.O.', 'inactive']);
  assertMeans('status', 'ok', ['in Betrieb', 'no defects', 'En service', 'goed', 'i.O.']);
  assertMeans('status', 'ok', ['nicht defekt', 'Kein Defekt', 'not damaged', 'No defects found']);
});

test('a kind is read from the word that names it, not from one that looks alike', () => {
  assertMeans('kind', 'underground', ['UH80', 'U 100', 'U-Hydrant', 'Unterflurhydrant am Bach']);
  assertMeans('kind', 'pillar', ['Ü', 'ÜH DN 100', 'Überflurhydrant, öffentlich']);
  assertMeans('kind', 'open_water', ['Offenes Gewässer', 'offen', 'See', "Poteau d'aspiration"]);
  assertMeans('kind', 'cistern', ['Underground tank', 'Réserve incendie']);
  assertMeans('kind', undefined, ['öffentlich', 'o. A.', 'see notes', 'Reservehydrant']);
});
