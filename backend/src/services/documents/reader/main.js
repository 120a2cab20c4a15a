/** The reader's process. It answers one request at a time and keeps the last file open. */
import { constants, getPriority, setPriority } from 'node:os';
import { LAYER_TYPES, MIME } from '../../../../../domain/library/fileTypes.js';

const FORMATS = {
  [MIME.pdf]: () => import('./pdf.js'),
  [MIME.png]: () => import('./picture.js'),
  [MIME.jpg]: () => import('./picture.js'),
  ...Object.fromEntries(LAYER_TYPES.map((mime) => [mime, () => import('./layer.js')])),
};

let last;

async function answer({ file, mime, task, page }) {
  if (last?.file !== file) {
    await last?.source.close?.();
    last = undefined;
    last = { file, source: await (await FORMATS[mime]()).open(file) };
  }
  return last.source[task](page);
}

function report(error) {
  // PDFium that has trapped would fail the next file too.
  if (error instanceof WebAssembly.RuntimeError) process.exit(1);
  process.send({ failure: { locked: error?.locked, message: String(error) } });
}

// Half the share of a busy core that the server gets. With much less, a page would overrun its time.
const yieldToRequests = () =>
  setPriority(Math.min(getPriority() + 3, constants.priority.PRIORITY_LOW));

// An upload waits for its check, so only reading is background work.
process.once('message', ({ task }) => task === 'check' || yieldToRequests());
process.on('message', (request) =>
  answer(request).then((result) => process.send({ result }), report),
);
process.on('disconnect', () => process.exit());
// A signal to the whole process group would make the page in hand look unreadable.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
