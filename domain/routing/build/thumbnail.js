import mapValues from 'lodash/mapValues.js';
import orderBy from 'lodash/orderBy.js';
import takeWhile from 'lodash/takeWhile.js';
import simplify from 'simplify-js';
import { bboxesOverlap, bboxOf } from '../../geo.js';
import { RANK } from '../ranks.js';
import { roadLinesIn } from '../roadLines.js';

const SIDE = 255;
const TOLERANCE = 1.5;
const MOST_POINTS = { water: 120, main: 400, minor: 400 };

const reachOf = (line) => Math.hypot(line.at(-1).x - line[0].x, line.at(-1).y - line[0].y);

/**
 * A thumbnail of a box: its longest rivers, main roads and streets, each line a flat list of whole
 * x and y, from 0 at the west and north to 255 at the east and south.
 */
export function thumbnailOf(graph, rivers, bbox) {
  const [west, south, east, north] = bbox;
  const project = ({ lat, lon }) => ({
    x: Math.round(((lon - west) / (east - west)) * SIDE),
    y: Math.round(((north - lat) / (north - south)) * SIDE),
  });

  function draw(lines, kind) {
    const drawn = lines.map((line) => simplify(line.map(project), TOLERANCE)).filter(reachOf);
    let points = 0;
    return takeWhile(
      orderBy(drawn, reachOf, 'desc'),
      (line) => (points += line.length) <= MOST_POINTS[kind],
    ).map((line) => line.flatMap(({ x, y }) => [x, y]));
  }

  const runs = roadLinesIn(graph, bbox, RANK.street);
  const roads = (test) => runs.filter(({ rank }) => test(rank)).map(({ line }) => line);
  const lines = {
    water: rivers.filter((line) => bboxesOverlap(bboxOf(line), bbox)),
    main: roads((rank) => rank <= RANK.main),
    minor: roads((rank) => rank > RANK.main),
  };
  return mapValues(lines, draw);
}
