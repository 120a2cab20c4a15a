import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { isPlaced } from '../../../../../domain/situation/incident.js';
import { heading, heightOf, write } from './lettering.js';
import { pictureOfHydrant, SCENE_PICTURE } from './marks.js';
import { COLORS, COLUMN, PAGE, room } from './page.js';
import { drawShape, plateOf, stamp } from './strokes.js';

const COLUMNS = 3;
const SWATCH = 28;
const MOST_CELL_HEIGHT = 54;
const ROWS_KEPT_TOGETHER = 8;
const NAME = { size: 9.5, bold: true };
const DETAIL = { size: 9, color: COLORS.muted };

// Each shape's sample, around 0, 0.
const ROUND = Array.from({ length: 24 }, (_, step) => [
  10 * Math.cos((step * Math.PI) / 12),
  10 * Math.sin((step * Math.PI) / 12),
]);
const SAMPLES = {
  freehand: Array.from({ length: 21 }, (_, step) => [step - 10, 5 * Math.sin(step / 2.2)]),
  line: [
    [-10, 6],
    [10, -6],
  ],
  arrow: [
    [-10, 6],
    [9, -5],
  ],
  polygon: [
    [-10, -5],
    [7, -9],
    [11, 6],
    [-7, 9],
  ],
  plume: [
    [-11, 0],
    [6, -7],
    [11, 0],
    [6, 7],
  ],
  circle: ROUND,
};

function hydrantsOf({ frames }, { t }) {
  const entries = frames
    .flatMap((frame) => frame.hydrants)
    .map((hydrant) => ({
      ...pictureOfHydrant(hydrant),
      name: t(`report.hydrant.${hydrant.kind}`),
      detail: hydrant.status === 'defect' && t('report.defect'),
    }));
  return sortBy(uniqBy(entries, 'image'), 'image');
}

function entriesOf(report, text) {
  const { compare } = new Intl.Collator(text.language, { numeric: true });
  const alike = groupBy(
    sortBy(report.marks, [({ image }) => !image, ({ farReaching }) => Boolean(farReaching)]),
    ({ name, color }) => `${name} ${color}`,
  );
  const sorts = Object.values(alike).map((marks) => {
    const items = uniqBy(marks, 'recordId');
    const [{ name, shape }] = items;
    const details = items.flatMap(({ detail }) => detail || []).sort(compare);
    return {
      ...items[0],
      name: items.length > 1 ? `${name} ×\u00a0${items.length}` : name,
      detail: details.join(shape === 'text' ? '\n' : '; '),
    };
  });
  const scene = { ...SCENE_PICTURE, name: text.t('report.scene') };
  return [...(isPlaced(report.incident) ? [scene] : []), ...sorts, ...hydrantsOf(report, text)];
}

function drawSample(doc, { image, size = SWATCH, shape, color }, spot) {
  if (image) stamp(doc, image, spot, size);
  else if (shape === 'text') plateOf(doc, 'Aa', { size: 12, color }).draw(spot);
  else
    drawShape(
      doc,
      shape,
      [SAMPLES[shape].map(([x, y]) => ({ x: spot.x + x, y: spot.y + y }))],
      color,
    );
}

const textWidth = (columns) => COLUMN / columns - SWATCH - 12;

const heightIn = (doc, { name, detail }, width) =>
  heightOf(doc, name, { ...NAME, width }) +
  (detail ? heightOf(doc, detail, { ...DETAIL, width }) : 0);

function drawRow(doc, row, columns) {
  const width = textWidth(columns);
  const heights = row.map((entry) => heightIn(doc, entry, width));
  const top = room(doc, Math.min(MOST_CELL_HEIGHT, Math.max(SWATCH, ...heights)) + 1);
  const { page } = doc;
  const ends = row.map((entry, nth) => {
    const left = PAGE.margin + (nth * COLUMN) / columns;
    const [x, y] = [left + SWATCH + 6, top + Math.max(0, SWATCH - heights[nth]) / 2];
    drawSample(doc, entry, { x: left + SWATCH / 2, y: top + SWATCH / 2 });
    write(doc, entry.name, x, y, { ...NAME, width });
    return entry.detail ? write(doc, entry.detail, x, doc.y, { ...DETAIL, width }) : doc.y;
  });
  doc.y = Math.max(doc.page === page ? top + SWATCH : 0, ...ends) + 3;
}

/**
 * Each sort of sign and drawing in the sketches, with the labels and measures of all its items.
 * A sort with much to say gets the page's whole width.
 */
export function drawLegend(doc, report, text) {
  const entries = entriesOf(report, text);
  if (entries.length === 0) return;
  const [short, long] = partition(
    entries,
    (entry) => heightIn(doc, entry, textWidth(COLUMNS)) <= MOST_CELL_HEIGHT,
  );
  const rows = Math.ceil(short.length / COLUMNS) + long.length;
  heading(doc, text.t('report.legend'), Math.min(rows, ROWS_KEPT_TOGETHER) * (SWATCH + 4));
  for (const row of chunk(short, COLUMNS)) drawRow(doc, row, COLUMNS);
  for (const entry of long) drawRow(doc, [entry], 1);
}
