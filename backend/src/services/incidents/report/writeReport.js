import { buffer } from 'node:stream/consumers';
import chunk from 'lodash/chunk.js';
import PDFDocument from 'pdfkit';
import { formatPoint } from '../../../../../domain/coordinates.js';
import { describeEvent } from '../../../../../domain/situation/describe.js';
import { isPlaced, runningS } from '../../../../../domain/situation/incident.js';
import { isMajor } from '../../../../../domain/situation/log.js';
import { drawLegend } from './legend.js';
import { COLORS, COLUMN, FONTS, heading, PAGE, pen, picture, room } from './page.js';
import { createReportText } from './reportText.js';
import { drawScene, drawSurroundings } from './sketch.js';
import { drawCommand, drawUnits } from './tables.js';

const BAND = 64;
const LOG_COLUMNS = { time: 44, who: 120 };

function drawHead(doc, { incident, organization }, { t }) {
  doc.rect(0, 0, PAGE.width, BAND).fill(COLORS.band);
  doc.image(picture('logo'), PAGE.margin, 15, { width: 34 });
  pen(doc, 'bold', 16, COLORS.cream).text(t('report.title'), PAGE.margin + 44, 21);
  const half = { width: COLUMN * 0.6, height: 18, align: 'right', ellipsis: true };
  pen(doc, 'regular', 11, COLORS.cream).text(organization, PAGE.margin + COLUMN * 0.4, 25, half);
  pen(doc, 'bold', 22).text(incident.title, PAGE.margin, BAND + 18, { width: COLUMN });
}

function drawFacts(doc, { incident, now }, { t, format }) {
  const { keyword, address, status, createdAt, closedAt, updatedAt } = incident;
  const facts = {
    keyword,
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
      pen(doc, 'regular', 9, COLORS.muted).text(t(`report.${name}`), x, top, { width });
      return pen(doc, 'bold', 11).text(value || '–', { width }).y;
    });
    doc.y = Math.max(...ends);
  }
}

function drawLog(doc, { log }, text) {
  const { t, format } = text;
  const width = COLUMN - LOG_COLUMNS.time - LOG_COLUMNS.who - 10;
  const who = { width: LOG_COLUMNS.who, align: 'right' };
  heading(doc, t('report.log'), 50);
  let day = null;
  for (const entry of log) {
    if (format.date(entry.at) !== day) {
      day = format.date(entry.at);
      pen(doc, 'bold', 10, COLORS.muted).text(day, PAGE.margin, room(doc, 40)).moveDown(0.2);
    }
    const line = describeEvent(entry, text).replace(/[^\S\n]/g, ' ');
    const font = isMajor(entry) ? 'bold' : 'regular';
    const top = room(doc, 34) + 3;
    doc
      .moveTo(PAGE.margin, top - 3)
      .lineTo(PAGE.margin + COLUMN, top - 3)
      .lineWidth(0.5)
      .stroke(COLORS.rule);
    pen(doc, 'regular', 10, COLORS.muted).text(format.time(entry.at), PAGE.margin, top);
    const { y: whoEnds, page } = doc.text(
      entry.actorName,
      PAGE.margin + COLUMN - who.width,
      top,
      who,
    );
    pen(doc, font, 10).text(line, PAGE.margin + LOG_COLUMNS.time, top, { width });
    doc.y = Math.max(doc.y, doc.page === page ? whoEnds : 0) + 3;
  }
}

function drawFeet(doc, { now, reader }, { t, format }) {
  const pages = doc.bufferedPageRange().count;
  const made = t('report.made', { time: format.dateTime(now), timeZone: reader.timeZone });
  const y = PAGE.height - 40;
  for (let page = 1; page <= pages; page += 1) {
    // Text below the margin would otherwise start a page of its own.
    doc.switchToPage(page - 1).margins.bottom = 0;
    pen(doc, 'regular', 8, COLORS.muted).text(made, PAGE.margin, y);
    doc.text(t('report.page', { page, pages }), PAGE.margin, y, { width: COLUMN, align: 'right' });
  }
}

/** Lays the report out. It runs in a worker thread, on what `makeReport` gathered. */
export function writeReport(report) {
  const text = createReportText(report.reader);
  const doc = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margins: { top: PAGE.margin, left: PAGE.margin, right: PAGE.margin, bottom: PAGE.foot },
    font: FONTS.regular,
    bufferPages: true,
    lang: report.reader.language,
    info: {
      Title: `${text.t('report.title')}: ${report.incident.title}`,
      Author: report.organization,
      Creator: 'Cordon',
    },
  });
  for (const draw of [
    drawHead,
    drawFacts,
    drawScene,
    drawLegend,
    drawSurroundings,
    drawCommand,
    drawUnits,
    drawLog,
    drawFeet,
  ])
    draw(doc, report, text);
  doc.end();
  return buffer(doc);
}
