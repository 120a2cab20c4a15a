import { buffer } from 'node:stream/consumers';
import chunk from 'lodash/chunk.js';
import PDFDocument from 'pdfkit';
import { COLORS, FONTS, PAGE, pen, picture } from '../incidents/report/page.js';

// Five rows also fit on US Letter paper.
const [COLUMNS, ROWS] = [2, 5];
const SLIP = { width: 270, height: 146, padding: 14 };
const INNER = SLIP.width - 2 * SLIP.padding;
const CORNER = { x: (PAGE.width - COLUMNS * SLIP.width) / 2, y: 36 };
const LABEL_WIDTH = 72;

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

/** Writes on one line, in smaller type if need be: a username that is cut off is of no use. */
function fitted(doc, text, { x, y, width, size }) {
  const scale = Math.min(1, width / pen(doc, 'bold', size).widthOfString(text));
  pen(doc, 'bold', size * scale).text(text, x, y, {
    lineBreak: false,
    baseline: 'middle',
    features: { liga: false },
  });
}

function drawSlip(doc, user, { orgName, words, logo }) {
  const { width, height, padding: x } = SLIP;
  doc.rect(0, 0, width, height).lineWidth(0.5).dash(3).stroke(COLORS.kerb).undash();
  doc.image(logo, x, 12, { width: 30 });
  const beside = { x: x + 38, width: INNER - 38 };
  const oneLine = { width: beside.width, height: 12, ellipsis: true };
  pen(doc, 'regular', 8.5, COLORS.muted).text(`Cordon · ${orgName}`, beside.x, 12, oneLine);
  fitted(doc, user.displayName, { ...beside, y: 33, size: 13 });
  doc.roundedRect(x, 51, INNER, 52, 6).fill(COLORS.cream);
  for (const [field, y] of Object.entries({ username: 66, password: 88 })) {
    pen(doc, 'regular', 8.5, COLORS.muted).text(words[field], x + 8, y, {
      lineBreak: false,
      baseline: 'middle',
    });
    fitted(doc, user[field], { x: x + LABEL_WIDTH, y, width: INNER - LABEL_WIDTH - 8, size: 14 });
  }
  pen(doc, 'regular', 8, COLORS.muted).text(words.advice, x, 110, { width: INNER });
}

/** A PDF with a slip for each of `users`, to cut apart and hand out. It runs in a worker thread. */
export function writeSlips({ users, orgName, language }) {
  const words = WORDS[language];
  const doc = new PDFDocument({
    autoFirstPage: false,
    font: FONTS.regular,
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
