import { STATUSES } from '../../../../../domain/schemas/board.js';
import { heading, heightOf, write } from './lettering.js';
import { COLORS, COLUMN, PAGE, room, rule } from './page.js';

const [GAP, PAD] = [6, 3];
const DAY_MS = 24 * 3600_000;
const TIME = 50;
const UNIT_WIDTHS = [92, ...STATUSES.map(() => TIME), 39, 82];

/** A row stays on one page, and each page repeats the head. The last column takes what is left. */
function drawTable(doc, { widths: given, head, rows }) {
  const widths = [...given, given.reduce((left, width) => left - width, COLUMN)];
  const styleOf = (cells, nth) => ({
    ...(cells === head ? { size: 8, color: COLORS.muted } : { size: 9.5, bold: nth === 0 }),
    width: widths[nth] - GAP,
  });

  function drawRow(cells) {
    const heights = cells.map((cell, nth) => heightOf(doc, cell, styleOf(cells, nth)));
    const [height, page] = [Math.max(...heights) + 2 * PAD, doc.page];
    room(doc, height);
    if (doc.page !== page && cells !== head) drawRow(head);
    const top = doc.y;
    let left = PAGE.margin;
    for (const [nth, cell] of cells.entries()) {
      write(doc, cell, left, top + PAD, styleOf(cells, nth));
      left += widths[nth];
    }
    doc.y = top + height;
    rule(doc, doc.y);
  }

  for (const cells of [head, ...rows]) drawRow(cells);
}

/** A time on a later day than the incident's first says so as a timetable does: "01:30 +1". */
function clockOf({ incident, reader: { timeZone } }, { time }) {
  const calendar = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium', timeZone });
  const dayOf = (at) => Date.parse(`${calendar.format(new Date(at))} UTC`) / DAY_MS;
  return (at) => {
    if (!at) return '–';
    const later = dayOf(at) - dayOf(incident.createdAt);
    return later > 0 ? `${time(at)} +${later}` : time(at);
  };
}

export function drawCommand(doc, report, { t, format }) {
  const { handovers } = report.tables;
  if (handovers.length === 0) return;
  const clock = clockOf(report, format);
  heading(doc, t('report.command'), 40);
  drawTable(doc, {
    widths: [256, 104],
    head: [t('report.name'), t('report.from'), t('report.until')],
    rows: handovers.map(({ name, from, until }) => {
      const { closedAt } = report.incident;
      return [name, clock(from), clock(until ?? (closedAt >= from && closedAt))];
    }),
  });
}

export function drawUnits(doc, report, { t, format }) {
  const { unitEntries } = report.tables;
  if (unitEntries.length === 0) return;
  const clock = clockOf(report, format);
  heading(doc, t('report.units'), 60);
  drawTable(doc, {
    widths: UNIT_WIDTHS,
    head: [
      t('report.name'),
      ...STATUSES.map((status) => t(`unit.status.${status}`)),
      ...['strength', 'sector', 'task'].map((field) => t(`unit.${field}`)),
    ],
    rows: unitEntries.map((row) => [
      row.name,
      ...STATUSES.map((status) => clock(row[`${status}At`])),
      String(row.strength ?? '–'),
      row.sector || '–',
      row.task || '–',
    ]),
  });
}
