import { LIST_FORMATS } from '../../../domain/lists/exportList.js';
import { shareAsFile } from '../storage/scratch.js';

export function shareList(device, { collection, records, format, title }) {
  const { write, mime } = LIST_FORMATS[format];
  const content = write(collection, records);
  return shareAsFile(device, `${collection}.${format}`, content, { mime, title });
}
