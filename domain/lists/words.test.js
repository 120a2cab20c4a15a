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

test('where a hydrant stands does not change its kind', () => {
  assertMeans('kind', 'underground', [
    'Unterflurhydrant Tankstelle',
    'UH Teich',
    'Unterflur Weiherstraße',
  ]);
  assertMeans('kind', 'pillar', ['Pillar hydrant, Lake Road', 'Canal Street, above ground']);
  assertMeans('kind', 'cistern', ['Zisterne, unterirdisch', 'Tank, River Road']);
  assertMeans('kind', 'open_water', ['Löschteich Tankstelle']);
  assertMeans('kind', undefined, [
    'Hydrant Hochbehälter',
    'Lake Road',
    'Unterflur, Hochbehälter',
    'Unterflur oder Überflur',
  ]);
});

test('a status with a history is its present one, or is left to the admin', () => {
  assertMeans('status', 'defect', [
    'ok bei Prüfung 2019, jetzt defekt',
    'defekt, Reparatur bestellt',
  ]);
  assertMeans('status', 'ok', ['ok bei Prüfung 2019', 'i.O. am 3.5.2024']);
  assertMeans('status', 'unknown', ['nicht geprüft', 'not tested']);
  assertMeans('status', undefined, [
    'ok bei Prüfung, jetzt undicht',
    'war defekt, jetzt ok',
    'nicht mehr defekt',
    'broken 2019, repaired',
  ]);
});
