import { buffer } from 'node:stream/consumers';
import chunk from 'lodash/chunk.js';
import PDFDocument from 'pdfkit';
import { formatPoint } from '../../../../../domain/coordinates.js';
import { preplanFacts } from '../../../../../domain/preplans/preplan.js';
import { describeEvent } from '../../../../../domain/situation/describe.js';
import { isPlaced, runningS } from '../../../../../domain/situation/incident.js';
import { isMajor } from '../../../../../domain/situation/log.js';
import { priorityOf } from '../../../../../domain/situation/triage.js';
import { HOUSE_FONT } from './fonts.js';
import { drawLegend } from './legend.js';
import { heading, heightOf, paragraph, setLine, write } from './lettering.js';
import { COLORS, COLUMN, PAGE, picture, room, rule } from './page.js';
import { createReportText } from './reportText.js';
import { drawOverviews, drawScene } from './sketch.js';
import { plateOf } from './strokes.js';
import { drawCommand, drawUnits } from './tables.js';

const BAND = 64;
const LOG_COLUMNS = { time: 44, who: 120 };
const SMALL = { size: 8, color: COLORS.muted };
const SIGNING_HEIGHT = 56;
const KEPT_TOGETHER = 40;

const titleOf = ({ number, drill }, { t }) =>
  [t(number ? 'report.numbered' : 'report.title', { number }), drill && t('drill')]
    .filter(Boolean)
    .join(' · ');

function drawHead(doc, { incident, organization }, text) {
  doc.rect(0, 0, PAGE.width, BAND).fill(COLORS.band);
  doc.image(picture('logo'), PAGE.margin, 15, { width: 34 });
  const title = { size: 15, bold: true, color: COLORS.cream };
  setLine(doc, titleOf(incident, text), PAGE.margin + 44, 22, title);
  const name = { size: 10, color: COLORS.cream, width: COLUMN * 0.42, align: 'right' };
  const top = (BAND - heightOf(doc, organization, name)) / 2;
  write(doc, organization, PAGE.margin + COLUMN - name.width, top, name);
  doc.y = BAND + 16;
  paragraph(doc, incident.title, { size: 22, bold: true });
}

function drawFacts(doc, { incident, now }, { t, format }) {
  const { keyword, address, status, createdAt, closedAt, updatedAt } = incident;
  const facts = {
    keywordAndPriority: [keyword, t(`priority.${priorityOf(incident)}`)]
      .filter(Boolean)
      .join(' · '),
    address,
    position: isPlaced(incident) && formatPoint(incident),
    started: format.dateTime(createdAt),
    closed: status === 'closed' ? format.dateTime(closedAt ?? updatedAt) : t('report.stillActive'),
    duration: format.duration(runningS(incident, now)),
  };
  for (const row of chunk(Object.entries(facts), 3)) {
    const top = doc.y + 8;
    const ends = row.map(([name, value], nth) => {
      const [x, width] = [PAGE.margin + (nth * COLUMN) / 3, COLUMN / 3 - 12];
      write(doc, t(`report.${name}`), x, top, { ...SMALL, width });
      return write(doc, value || '–', x, doc.y, { size: 11, bold: true, width });
    });
    doc.y = Math.max(...ends);
  }
  if (!incident.message) return;
  doc.y += 8;
  paragraph(doc, t('report.message'), SMALL);
  paragraph(doc, incident.message);
}

function drawHazards(doc, { incident, object }, text) {
  const { hazards, hazardNote } = preplanFacts(object ?? {}, text);
  if (!hazards && !hazardNote) return;
  doc.y += 8;
  paragraph(doc, text.t('report.hazards', { name: object.name }), SMALL);
  if (hazards) paragraph(doc, hazards, { bold: true });
  if (hazardNote) paragraph(doc, hazardNote);
  if (incident.status !== 'closed' || !(object.updatedAt > incident.closedAt)) return;
  const date = text.format.date(object.updatedAt);
  paragraph(doc, text.t('report.hazardsChanged', { date }), SMALL);
}

function drawLog(doc, { log }, text) {
  const { t, format } = text;
  const quiet = { size: 9.5, color: COLORS.muted };
  const who = { ...quiet, width: LOG_COLUMNS.who, align: 'right' };
  const width = COLUMN - LOG_COLUMNS.time - who.width - 10;
  heading(doc, t('report.log'), 50);
  let day = null;
  for (const entry of log) {
    const [line, style] = [describeEvent(entry, text), { size: 9.5, bold: isMajor(entry), width }];
    const start = Math.min(KEPT_TOGETHER, heightOf(doc, line, style));
    // Nobody signs a page that has nothing else on it.
    const after = entry === log.at(-1) ? SIGNING_HEIGHT : 0;
    const needed = Math.max(start, heightOf(doc, entry.actorName, who)) + 6 + after;
    if (format.date(entry.at) !== day) {
      if (day) doc.y += 8;
      day = format.date(entry.at);
      room(doc, needed + 16);
      doc.y = paragraph(doc, day, { ...quiet, bold: true }) + 3;
    }
    const top = room(doc, needed) + 2.5;
    rule(doc, top - 2.5);
    setLine(doc, format.time(entry.at), PAGE.margin, top, quiet);
    const whoEnds = write(doc, entry.actorName, PAGE.margin + COLUMN - who.width, top, who);
    const { page } = doc;
    write(doc, line, PAGE.margin + LOG_COLUMNS.time, top, style);
    doc.y = Math.max(doc.y, doc.page === page ? whoEnds : 0) + 2.5;
  }
}

function drawSigning(doc, report, { t }) {
  const y = room(doc, SIGNING_HEIGHT) + SIGNING_HEIGHT - 14;
  for (const [nth, words] of ['report.placeAndDate', 'report.signature'].entries()) {
    const left = PAGE.margin + nth * (COLUMN / 2 + 12);
    rule(doc, y, left, COLUMN / 2 - 12, COLORS.ink);
    setLine(doc, t(words), left, y + 2, SMALL);
  }
}

function drawWatermark(doc, word) {
  doc.save().fillOpacity(0.11);
  const plate = plateOf(doc, word, { size: 140, color: COLORS.drill, width: PAGE.height });
  plate.draw({ x: PAGE.width / 2, y: PAGE.height / 2 }, -50);
  doc.restore();
}

function finishPages(doc, { incident, now, reader }, text) {
  const { t, format } = text;
  const pages = doc.bufferedPageRange().count;
  const made = t('report.made', { time: format.dateTime(now), timeZone: reader.timeZone });
  const y = PAGE.height - 40;
  for (let page = 1; page <= pages; page += 1) {
    doc.switchToPage(page - 1);
    if (incident.drill) drawWatermark(doc, t('drill').toUpperCase());
    const place = `${titleOf(incident, text)} · ${t('report.page', { page, pages })}`;
    setLine(doc, made, PAGE.margin, y, SMALL);
    setLine(doc, place, PAGE.margin, y, { ...SMALL, width: COLUMN, align: 'right' });
  }
}

/** Lays the report out. It runs in a worker thread, on what `makeReport` gathered. */
export function writeReport(report) {
  const text = createReportText(report.reader);
  const doc = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margins: { top: PAGE.margin, left: PAGE.margin, right: PAGE.margin, bottom: PAGE.foot },
    font: HOUSE_FONT.regular,
    bufferPages: true,
    lang: report.reader.language,
    info: {
      Title: `${titleOf(report.incident, text)}: ${report.incident.title}`,
      Author: report.organization,
      Creator: 'Cordon',
    },
  });
  for (const draw of [
    drawHead,
    drawFacts,
    drawHazards,
    drawScene,
    drawLegend,
    drawOverviews,
    drawCommand,
    drawUnits,
    drawLog,
    drawSigning,
    finishPages,
  ])
    draw(doc, report, text);
  doc.end();
  return buffer(doc);
}
