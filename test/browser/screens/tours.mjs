import { zipSync } from 'fflate';
import { fromPosition } from '../../../domain/geojson.js';
import { pdfOf } from '../../support/documents.mjs';
import { pageIsDrawn } from '../library/steps.mjs';
import { pickFiles } from '../support/files.mjs';
import { field, setAirplane, setSwitches, shown, signIn, tap } from '../support/index.mjs';
import { jumpTo, longPress, sourceFeatures } from '../support/map.mjs';
import { getReady } from '../support/regions.mjs';
import { stageFire } from './scene.mjs';

const [BACK, CLOSE, DONE] = ['common.back', 'common.close', 'common.done'];
const MORE = 'map.bar.more';
const LONG_WORD = 'Molkereigenossenschaftsverwaltungsgebäudeerweiterung';

const type =
  (key, text) =>
  ({ page, t }) =>
    field(page, t(key)).fill(text);
const see =
  (key) =>
  ({ page, t }) =>
    shown(page, t(key)).waitFor();
const airplane =
  (on) =>
  ({ page }) =>
    setAirplane(page, on);
const biometrics =
  (outcome) =>
  ({ page }) =>
    setSwitches(page, { biometrics: outcome });
const restart = ({ page }) => page.reload();
const firstPage = ({ page }) => pageIsDrawn(page, 1);
const standAt =
  (name) =>
  ({ page, station }) => {
    const { lat, lon } = station.town.objects.find((object) => object.name === name);
    return setSwitches(page, { position: { lat, lon, headingDeg: null, speedMs: 0 } });
  };

async function importArchive({ page, t }) {
  const files = {
    'Dairy/Fire plan.pdf': await pdfOf(['Dairy']),
    [`${LONG_WORD}/Solvent store.pdf`]: await pdfOf(['Store']),
    'Dairy/Notes.docx': Buffer.from('notes'),
  };
  await pickFiles(page, t('info.import.action'), { 'Plans.zip': zipSync(files) });
}

async function holdSign({ page }) {
  const signs = await Promise.all(
    ['fresh', 'settled'].map((age) => sourceFeatures(page, `situation-${age}-signs`)),
  );
  const spot = fromPosition(signs.flat()[0].geometry.coordinates);
  await jumpTo(page, spot);
  await longPress(page, spot);
}

function importList({ page, t, station }) {
  const { lat, lon } = station.town.center;
  const content = `lat,lon,kind\n${lat},${lon},pillar\n${lat + 0.00123},${lon},cistern\n,${lon},pillar`;
  return pickFiles(page, t('placeList.import'), { 'waterworks.csv': content });
}

const importRoster = ({ page, t }) =>
  pickFiles(page, t('roster.import'), {
    'roster.csv': 'Name,Role\nAda Stone,Commander\nBo Lind,\nCy Holt,Chief',
  });

/** On a tablet, a list stays beside the page that it opened. `key` has words of that list. */
const backTo =
  (key) =>
  async ({ page, t }) => {
    if (!(await shown(page, t(key)).isVisible())) await tap(page, t(BACK));
  };
const toAdmin = backTo('admin.server');

/** A row names a screen, then the steps to it from the row above. Later tours start on the map. */
// prettier-ignore
export const TOURS = {
  start: [
    ['sign-in', see('auth.issued')],
    ['first-view', ({ page, station }) => signIn(page, station.loginOf('admin')), see('regions.prompt.offer')],
    ['unlock', ({ page }) => getReady(page), biometrics('failed'), restart, see('auth.failed')],
    ['no-incidents', biometrics('ok'), 'auth.unlock', MORE, 'more.Incidents.title'],
    ['alarm', BACK, BACK, standAt('Fire station 1'), ({ station, title }) => stageFire(station, title), see('alarm.open')],
    ['choose-incident', 'alarm.dismiss', 'incident.choose'],
    ['closures', CLOSE, 'layers.title', 'closure.open', see('closure.none')],
    ['closure-editor', 'closure.add', see('closure.tapHint')],
    ['material', CLOSE, CLOSE, 'layers.title', 'cordon.title', see('cordon.hint')],
    ['cordon', ({ page, t }) => page.getByLabel(t('cordon.field'), { exact: true }).fill('1017'), /^UN 1017/, see('cordon.source')],
    ['plume', CLOSE, 'layers.title', see('hazards.layer.weather'), 'hazards.open.plume', see('plume.estimate')],
    ['plume-incident', 'common.save', see('plume.whichIncident')],
    ['plume-saved', /^Warehouse fire/, see('plume.saved')],
  ],
  incident: [
    ['incident-sheet', 'incident.chip'],
    ['add-units', 'board.title', 'board.add', /^Engine 11/, /^Ladder 12/],
    ['unit', DONE, /^Engine 11$/],
    ['map-log', 'incident.log'],
    ['urgent-note', 'notes.sendUrgent', 'notes.orders.out', see('notes.sent')],
    ['incident', 'common.ok', CLOSE, 'incident.details'],
    ['incident-units', 'board.title'],
    ['incident-log', 'incident.log'],
    ['incident-editor', 'incident.overview', 'incident.edit'],
    ['pick-point', 'incident.location'],
    ['draw', CLOSE, CLOSE, 'map.bar.draw', 'draw.mode.circle'],
    ['symbols', DONE, 'map.bar.symbols'],
    ['symbol', DONE, holdSign],
    ['navigation', DONE, 'map.bar.navigate', see('route.recenter')],
    ['arrived', standAt('Mill Street depot'), see('route.arrived')],
    ['map-offline', DONE, airplane(true), see('map.offline')],
  ],
  map: [
    ['search', airplane(false), /^(Search|Suche)/],
    ['search-results', type('search.hint', 'mill')],
    ['object', /^Mill Street depot/],
    ['object-editor', 'placeEditor.objects.edit'],
    ['layers', CLOSE, 'layers.title'],
    ['weather', 'hazards.open.weather'],
    ['radar', CLOSE, 'layers.title', 'hazards.open.radar'],
    ['map', CLOSE],
  ],
  library: [
    ['library', 'map.bar.info'],
    ['library-menu', 'info.actionsFor'],
    ['library-move', 'info.action.move'],
    ['library-deleted', BACK, 'info.options', 'info.action.deleted'],
    ['library-links', BACK, 'info.options', 'info.action.linkPlans', ({ page }) => shown(page, /\(\d+\)$/).waitFor()],
    ['tree-import', BACK, importArchive, see('tree.section.counts')],
    ['library-search', BACK, type('info.search.label', 'solvent')],
    ['viewer-find', /^Mill Street depot, fire plan$/, firstPage],
    ['viewer-contents', 'viewer.contents'],
    ['library-versions', BACK, 'info.actionsFor', 'info.action.versions'],
  ],
  more: [
    ['more', MORE],
    ['incidents', 'more.Incidents.title'],
    ['gauges', BACK, 'more.Gauges.title'],
    ['gauge', /^Harbour pier/],
  ],
  regions: [
    ['regions', MORE, 'more.Regions.title'],
    ['region-editor', 'regions.editor.new'],
  ],
  admin: [
    ['admin', MORE, 'more.Admin.title'],
    ['vehicles', 'admin.areas.vehicles'],
    ['vehicle-editor', /^Ladder 12/],
    ['devices', backTo('fleet.add'), BACK, 'admin.areas.devices'],
    ['field-reports', toAdmin, 'admin.areas.fieldReports'],
    ['reviews', BACK, 'admin.areas.reviews'],
    ['map-data', BACK, 'admin.areas.mapData'],
    ['keys', toAdmin, 'admin.areas.keys'],
    ['feeds', toAdmin, 'admin.areas.feeds'],
    ['org-settings', toAdmin, 'admin.areas.orgSettings'],
    ['record', toAdmin, 'admin.areas.record'],
    ['hydrants', toAdmin, 'admin.areas.hydrants'],
    ['list-import', importList, see('lists.columns')],
    ['users', BACK, BACK, 'admin.areas.users'],
    ['roster', importRoster, see('lists.columns')],
    ['user', BACK, 'admin.users.add'],
  ],
  settings: [
    ['settings', MORE, 'more.Settings.title'],
    ['unsynced', 'unsynced.title'],
    ['vehicle', BACK, 'vehicle.title'],
    ['password', BACK, 'settings.password.title'],
    ['storage', BACK, 'settings.storage.title', see('settings.storage.hint')],
    ['log', BACK, 'settings.log.title'],
    ['about', BACK, 'settings.about.title'],
    ['licences', 'settings.about.licences'],
    ['sign-out', BACK, BACK, 'signOut.label'],
  ],
};
