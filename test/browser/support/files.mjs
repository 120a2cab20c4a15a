import { tap } from './actions.mjs';

/** Taps the button that opens the file picker, and picks a path or a `{ name, content }`. */
export async function pickFile(page, button, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  await chooser.setFiles(
    file.name
      ? { name: file.name, mimeType: 'application/octet-stream', buffer: Buffer.from(file.content) }
      : file,
  );
}
