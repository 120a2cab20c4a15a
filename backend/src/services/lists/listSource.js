import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { keyOfImport } from '../../../../domain/lists/listEdit.js';
import { id, instant, name, text } from '../../../../domain/schemas/fields.js';
import { serverTimeOf } from '../../../../domain/sync/clock.js';

const about = z
  .object({
    filename: text(255),
    overwrite: z.stringbool(),
    importId: id,
    deviceId: name(64),
    updatedAt: instant,
    sentAt: instant,
  })
  .partial();

/** Which import a request is, who made it and when. `nowMs` is when the request began to arrive. */
export function listSource(query, nowMs) {
  const { filename = '', importId = randomUUID(), updatedAt, sentAt, ...rest } = about.parse(query);
  const at = serverTimeOf({ sentAt, nowMs })(updatedAt);
  return { ...rest, filename, key: keyOfImport(importId), at };
}
