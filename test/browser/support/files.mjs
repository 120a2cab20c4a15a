import { tap } from './actions.mjs';

const inMemory = ([name, content]) => ({ name, mimeType: '', buffer: Buffer.from(content) });

/** Taps the button that opens the file picker, and picks a list of paths or `{ name: content }`. */
export async function pickFiles(page, button, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  await chooser.setFiles(Array.isArray(files) ? files : Object.entries(files).map(inMemory));
}
