import { LIST_FORMATS } from '../../../domain/lists/exportList.js';

export async function shareList({ device, records }, { collection, format, title }) {
  const { write, mime } = LIST_FORMATS[format];
  const path = `exports/${collection}.${format}`;
  await device.files.write(path, write(collection, records.getState()[collection]));
  await device.sharing.share(path, { mime, title });
}
