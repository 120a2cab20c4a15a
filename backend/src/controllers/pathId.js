import { Problem } from '../../../domain/Problem.js';
import { id } from '../../../domain/schemas/fields.js';

/** The `:id` of the path. A malformed one is answered as not found. */
export function pathId(req) {
  const { data } = id.safeParse(req.params.id);
  if (!data) throw new Problem('not_found', 'No such record');
  return data;
}
