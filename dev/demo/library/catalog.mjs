import { concept } from './concepts.mjs';
import { CONCEPTS } from './conceptTexts.mjs';
import { festivalLayer } from './festivalLayer.mjs';
import { hydrantMap, objectPlan, waterSupplyMap } from './plans.mjs';
import { INSPECTION_TITLE, planTitleOf } from './planTitles.mjs';
import { rescueSheet, VEHICLES } from './rescueSheets.mjs';
import { photograph, scanOf } from './scan.mjs';
import { readTownShapes } from './townMap.mjs';

const OBJECTS_WITH_PLANS = 12;
const PLAN_FOLDERS = { industry: 'Industry', school: 'Schools', hospital: 'Hospitals and care' };

const planFolderOf = ({ type }) => `Object plans/${PLAN_FOLDERS[type] ?? 'Public buildings'}`;

const inspectionReport = ({ name }) =>
  scanOf('Sprinkler inspection report', [
    `Premises: ${name}`,
    'The wet system and both alarm valves were tested and are in order. The diesel pump started within eight seconds.',
    'The deluge valve for the solvent store sticks. Until it is replaced, open the bypass with the red handwheel behind the pump.',
    'Close the penstock in the yard before foam is used, so that no run-off reaches the river.',
  ]);

/** Yields the demo's files as `{ folder, filename, bytes }`. */
export async function* drawLibrary(plainTown, objects) {
  const [first] = objects;
  // The scan goes first, so that the server reads it while the others are drawn.
  yield {
    folder: planFolderOf(first),
    filename: `${INSPECTION_TITLE}.pdf`,
    bytes: await inspectionReport(first),
  };

  const series = [
    ['Operational concepts', CONCEPTS, concept],
    ['Rescue sheets', VEHICLES, rescueSheet],
  ];
  for (const [folder, contents, draw] of series) {
    for (const [index, [title, content]] of Object.entries(contents).entries()) {
      yield {
        folder,
        filename: `${title}.pdf`,
        bytes: await draw(title, content, index, plainTown),
      };
    }
  }
  yield {
    folder: 'Operational concepts',
    filename: 'Street festival.geojson',
    bytes: festivalLayer(plainTown.center),
  };

  const town = { ...plainTown, shapes: await readTownShapes(plainTown) };
  const supply = await photograph(await waterSupplyMap(first, town));
  yield {
    folder: 'Hydrant maps',
    filename: `Water supply, ${first.name}.png`,
    bytes: await supply.png({ palette: true }).toBuffer(),
  };
  yield {
    folder: 'Hydrant maps',
    filename: 'Hydrant map, center (A0).pdf',
    bytes: await hydrantMap(town, objects),
  };
  for (const [index, object] of objects.slice(0, OBJECTS_WITH_PLANS).entries()) {
    yield {
      folder: planFolderOf(object),
      filename: `${planTitleOf(object)}.pdf`,
      bytes: await objectPlan(object, index, town),
    };
  }
}
