import maxBy from 'lodash/maxBy.js';
import { bboxContains, distanceM } from '../geo.js';
import { columnsNamed } from './columnNames.js';
import { refusal } from './messages.js';
import { epsgInCell } from './positionCell.js';
import { createPositionReader } from './positionReader.js';
import { USUAL_PROJECTIONS } from './projections.js';

const SAMPLE_ROWS = 60;
const SAME_PLACE_M = 200;
/** Where waterworks count in gallons, inches and psi. */
const NORTH_AMERICA = [-180, 17, -52, 72];
const NO_COLUMNS = { position: null, lat: null, lon: null };

const isPoint = (reading) => typeof reading !== 'string';
const isWhole = ({ position, lat, lon }) => position != null || (lat != null && lon != null);

/** Every way that the table's columns could hold a position, the surest first. */
function candidatesIn({ headers, geometryColumn }) {
  const lons = columnsNamed('lon', headers);
  const pairs = columnsNamed('lat', headers).map((lat) => {
    const at = lons.findIndex((lon) => lon.rank === lat.rank && lon.column !== lat.column);
    return { lat: lat.column, lon: at < 0 ? null : lons.splice(at, 1)[0].column };
  });
  const cells = columnsNamed('position', headers).map(({ column }) => ({ position: column }));
  const all = geometryColumn === undefined ? [...pairs, ...cells] : [...cells, ...pairs];
  return [...all, { lon: lons[0]?.column ?? null }].map((columns) => ({
    ...NO_COLUMNS,
    ...columns,
  }));
}

function sampleOf({ rows }) {
  const step = Math.ceil(rows.length / SAMPLE_ROWS);
  return Array.from({ length: Math.ceil(rows.length / step) }, (_, at) => rows[at * step]);
}

function exampleOf({ rows, lines }, { position, lat, lon }) {
  const cellsOf = (row) => (position == null ? [row[lat], row[lon]] : [row[position]]);
  const at = Math.max(
    0,
    rows.findIndex((row) => cellsOf(row).every(Boolean)),
  );
  const example = cellsOf(rows[at])
    .map((cell) => cell?.coordinates ?? cell)
    .join(' / ');
  return { line: lines[at], example: example.slice(0, 60) };
}

/**
 * Finds the position columns and checks on a sample that they make sense. Whatever would be a
 * guess (a swap, a projection) comes back as a `question` for the admin.
 */
export function planPosition(table, choices, isHome) {
  const sample = sampleOf(table);
  function tryOut(plan) {
    const readings = sample.map(createPositionReader(plan));
    const points = readings.filter(isPoint);
    const home = points.filter(isHome).length;
    const large = readings.filter((reading) => reading === 'position_mangled').length;
    return { ...plan, readings, points, home, large };
  }
  function assess(columns) {
    const plain = tryOut({ columns, swap: Boolean(choices.swap) });
    const declared =
      table.epsg ?? sample.map((row) => epsgInCell(row[columns.position])).find(Boolean);
    const epsg = declared ?? choices.epsg;
    const projected = plain.large > plain.points.length;
    return {
      ...(projected && epsg ? tryOut({ ...plain, epsg }) : plain),
      projected,
      declared: Boolean(declared),
    };
  }

  const candidates = candidatesIn(table);
  const trials = candidates.filter(isWhole).map(assess);
  // A few broken rows must not make a less likely pair of columns win.
  const mostly = (count) => Math.ceil((2 * count) / sample.length);
  const best = maxBy(
    trials,
    ({ home, points, large }) => 9 * mostly(home) + 3 * mostly(points.length) + mostly(large),
  );
  const usable = best && (best.columns.position == null || best.points.length + best.large > 0);
  const columns = { ...(usable ? best.columns : candidates[0]), ...choices.columns };
  if (!isWhole(columns))
    return { columns, missing: ['lat', 'lon'].filter((axis) => columns[axis] == null) };

  const chosen = assess(columns);
  const { swap, epsg, projected, declared } = chosen;
  const plan = {
    columns,
    swap,
    epsg,
    american: chosen.points.some((point) => bboxContains(NORTH_AMERICA, point)),
    choosesProjection: projected && !declared,
    missing: [],
    warnings: [],
  };
  if (plan.choosesProjection) {
    const lands = (code) =>
      [false, true].some((other) => tryOut({ columns, swap: other, epsg: code }).home > 0);
    plan.likelyProjections = Object.keys(USUAL_PROJECTIONS).filter(lands);
    if (!epsg)
      return { ...plan, question: refusal('list_needs_projection', exampleOf(table, columns)) };
  }
  if (choices.swap === undefined && tryOut({ columns, epsg, swap: true }).home > 2 * chosen.home) {
    return { ...plan, question: refusal('list_swapped', exampleOf(table, columns)) };
  }

  const differs = (reading, at) =>
    isPoint(reading) &&
    isPoint(chosen.readings[at]) &&
    distanceM(reading, chosen.readings[at]) > SAME_PLACE_M;
  if (trials.some(({ readings }) => readings.filter(differs).length > sample.length / 2))
    plan.warnings.push('columns_disagree');
  const isRound = ({ lat, lon }) => +lat.toFixed(2) === lat && +lon.toFixed(2) === lon;
  if (chosen.points.length > 2 && chosen.points.every(isRound)) plan.warnings.push('coarse');
  return plan;
}
