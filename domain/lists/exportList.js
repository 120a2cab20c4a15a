import pick from 'lodash/pick.js';
import Papa from 'papaparse';
import { pointFeature } from '../geojson.js';
import { LIST_FIELDS, NEEDS_APOSTROPHE } from './fields.js';
import { preplanCells } from './preplanCells.js';

// Excel reads a file as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = '\ufeff';

const cellsOf = (collection, place) => ({
  ...pick(place, LIST_FIELDS[collection]),
  ...(collection === 'objects' && preplanCells(place)),
  cordon_id: place.id,
});

function toCsv(collection, places) {
  const fields = ['lat', 'lon', ...LIST_FIELDS[collection]];
  // Programs that read an export by position find the id after the number.
  fields.splice(fields.indexOf('ref') + 1, 0, 'cordon_id');
  const data = places.map((place) => ({ ...place, ...cellsOf(collection, place) }));
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: NEEDS_APOSTROPHE });
}

function toGeojson(collection, places) {
  const features = places.map((place) =>
    JSON.stringify(pointFeature(place, cellsOf(collection, place))),
  );
  return `{"type":"FeatureCollection","features":[\n${features.join(',\n')}\n]}\n`;
}

/** Both formats import again unchanged. */
export const LIST_FORMATS = {
  csv: { label: 'CSV', mime: 'text/csv', write: toCsv },
  geojson: { label: 'GeoJSON', mime: 'application/geo+json', write: toGeojson },
};
