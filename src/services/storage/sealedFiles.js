import { Problem } from '../../../domain/Problem.js';

const SEAL_LENGTH = 24;

/** A text's bytes and its `seal`, the start of their SHA-256. A sealed file's name ends with it. */
export async function sealed(device, text) {
  const bytes = new TextEncoder().encode(text);
  return { bytes, seal: (await device.digest(bytes)).slice(0, SEAL_LENGTH) };
}

/** The file's text, or null if it is missing or is not what was written. */
export async function readSealed(device, path) {
  const text = await device.files.readText(path).catch(() => null);
  return text !== null && path.endsWith(`${(await sealed(device, text)).seal}.json`) ? text : null;
}

/** For a file with its SHA-256 in its name, whose damage would give wrong answers and no error. */
export async function refuseAltered(files, path) {
  if (!path.includes(await files.hash(path))) throw new Problem('file_damaged');
}

/** Checks the size, because a disk that fills up can store part of a file and report no error. */
export async function writeWhole({ files }, path, bytes) {
  await files.write(path, bytes);
  if ((await files.size(path)) !== bytes.length) throw new Problem('storage_full');
}
