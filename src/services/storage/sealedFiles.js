const SEAL_LENGTH = 24;

/** The start of a text's SHA-256. A sealed file's name ends with it, which shows any damage. */
export const sealOf = async (device, text) =>
  (await device.digest(new TextEncoder().encode(text))).slice(0, SEAL_LENGTH);

/** The file's text, or null if it is missing or is not what was written. */
export async function readSealed(device, path) {
  const text = await device.files.readText(path).catch(() => null);
  return text !== null && path.endsWith(`${await sealOf(device, text)}.json`) ? text : null;
}
