import { buffer } from 'node:stream/consumers';
import chunk from 'lodash/chunk.js';
import PDFDocument from 'pdfkit';
import { HOUSE_FONT, printable } from '../incidents/report/fonts.js';
import { lineHeightOf, setLine, widthOf, write } from '../incidents/report/lettering.js';
import { COLORS, PAGE, picture } from '../incidents/report/page.js';

// Five rows also fit on US Letter paper.
const [COLUMNS, ROWS] = [2, 5];
const SLIP = { width: 270, height: 146, padding: 14 };
const INNER = SLIP.width - 2 * SLIP.padding;
const CORNER = { x: (PAGE.width - COLUMNS * SLIP.width) / 2, y: 36 };
const LABEL_WIDTH = 72;
const LABEL = { size: 8.5, color: COLORS.muted };
const TO_TYPE = { size: 14, bold: true, ligatures: false };

const WORDS = {
  en: {
    title: 'Cordon sign-in slips',
    username: 'Username',
    password: 'Password',
    advice:
      'Sign in once with a connection. Then choose your own password under More › Settings, and destroy this slip.',
  },
  de: {
    title: 'Cordon-Zugangszettel',
    username: 'Benutzername',
    password: 'Passwort',
    advice:
      'Einmal mit Verbindung anmelden. Dann unter Mehr › Einstellungen ein eigenes Passwort wählen und diesen Zettel vernichten.',
  },
};

/** One line centred on `y`, in smaller type if need be: a username that is cut off is of no use. */
function fitted(doc, text, { x, y, width, ...style }) {
  const line = printable(text.replace(/\s+/g, ' '));
  const size = style.size * Math.min(1, width / widthOf(doc, line, style));
  setLine(doc, line, x, y - lineHeightOf({ size }) / 2, { ...style, size });
}

function drawSlip(doc, user, { orgName, words, logo }) {
  const { width, height, padding: x } = SLIP;
  doc.rect(0, 0, width, height).lineWidth(0.5).dash(3).stroke(COLORS.kerb).undash();
  doc.image(logo, x, 12, { width: 30 });
  const beside = { x: x + 38, width: INNER - 38 };
  fitted(doc, `Cordon · ${orgName}`, { ...LABEL, ...beside, y: 18 });
  fitted(doc, user.displayName, { ...beside, y: 33, size: 13, bold: true });
  doc.roundedRect(x, 51, INNER, 52, 6).fill(COLORS.cream);
  for (const [field, y] of Object.entries({ username: 66, password: 88 })) {
    fitted(doc, words[field], { ...LABEL, x: x + 8, y, width: LABEL_WIDTH - 12 });
    fitted(doc, user[field], { ...TO_TYPE, x: x + LABEL_WIDTH, y, width: INNER - LABEL_WIDTH - 8 });
  }
  write(doc, words.advice, x, 110, { ...LABEL, size: 8, width: INNER });
}

/** A PDF with a slip for each of `users`, to cut apart and hand out. It runs in a worker thread. */
export function writeSlips({ users, orgName, language }) {
  const words = WORDS[language];
  const doc = new PDFDocument({
    autoFirstPage: false,
    font: HOUSE_FONT.regular,
    lang: language,
    info: { Title: words.title, Author: orgName, Creator: 'Cordon' },
  });
  const logo = doc.openImage(picture('logo'));
  for (const page of chunk(users, COLUMNS * ROWS)) {
    doc.addPage({ size: [PAGE.width, PAGE.height], margin: 0 });
    page.forEach((user, at) => {
      const [column, row] = [at % COLUMNS, Math.floor(at / COLUMNS)];
      doc.save().translate(CORNER.x + column * SLIP.width, CORNER.y + row * SLIP.height);
      drawSlip(doc, user, { orgName, words, logo });
      doc.restore();
    });
  }
  doc.end();
  return buffer(doc);
}
