import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { isPlaced } from '../../../../../domain/situation/incident.js';
import { COLORS, COLUMN, heading, PAGE, pen, room } from './page.js';
import { caption, drawShape, stamp } from './strokes.js';

const COLUMNS = 3;
const SWATCH = 28;
const MOST_DETAIL = 38;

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

function entriesOf({ incident, near, far }, { t }) {
  const alike = groupBy(
    sortBy(near, ({ image }) => !image),
    ({ name, color }) => `${name} ${color}`,
  );
  return [
    isPlaced(incident) && { name: t('report.scene'), image: 'incident', size: 20 },
    ...Object.values(alike).map((group) => ({
      ...group[0],
      name: group[0].name + (group.length > 1 ? ` × ${group.length}` : ''),
      detail: group.flatMap(({ detail }) => detail || []).join('; '),
    })),
    ...far,
  ].filter(Boolean);
}

function drawSample(doc, { image, size = SWATCH, shape, color }, spot) {
  if (image) stamp(doc, image, spot, size);
  else if (shape === 'text') caption(doc, 'Aa', spot, { size: 12, color });
  else
    drawShape(
      doc,
      shape,
      [SAMPLES[shape].map(([x, y]) => ({ x: spot.x + x, y: spot.y + y }))],
      color,
    );
}

/** Each sort of sign and drawing in the sketch, with the labels and measures of its items. */
export function drawLegend(doc, report, text) {
  const entries = entriesOf(report, text);
  if (entries.length === 0) return;
  heading(doc, text.t('report.legend'), 2 * SWATCH);
  const width = COLUMN / COLUMNS - SWATCH - 14;
  for (const row of chunk(entries, COLUMNS)) {
    const top = room(doc, SWATCH);
    const ends = row.map((entry, nth) => {
      const left = PAGE.margin + (nth * COLUMN) / COLUMNS;
      drawSample(doc, entry, { x: left + SWATCH / 2, y: top + SWATCH / 2 });
      pen(doc, 'bold', 10).text(entry.name, left + SWATCH + 6, top + (entry.detail ? 1 : 7), {
        width,
      });
      if (entry.detail)
        pen(doc, 'regular', 9, COLORS.muted).text(entry.detail, {
          width,
          height: MOST_DETAIL,
          ellipsis: true,
        });
      return doc.y;
    });
    doc.y = Math.max(top + SWATCH, ...ends) + 3;
  }
}
