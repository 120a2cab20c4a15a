import { ZodError } from 'zod';
import { Problem } from '../../../domain/Problem.js';

export function tooLarge(limitBytes) {
  const megabyte = limitBytes % 1_000_000 === 0 ? 1_000_000 : 1024 * 1024;
  const limitMb = Number((limitBytes / megabyte).toFixed(2));
  return new Problem('too_large', `Too large: the limit is ${limitMb} MB`, { limitMb });
}

function invalid({ issues: [issue] }) {
  const field = issue.path.join('.');
  const message = issue.message.endsWith('received undefined') ? 'Required' : issue.message;
  return new Problem('invalid', field ? `${field}: ${message}` : message, field ? { field } : {});
}

/** The Problem that explains an error to whoever caused it, or null for a fault of the server. */
export function problemOf(error) {
  if (error instanceof Problem) return error;
  if (error instanceof ZodError) return invalid(error);
  if (error.type === 'entity.too.large') return tooLarge(error.limit);
  if (error.type === 'entity.parse.failed') return new Problem('invalid', 'The body is not JSON');
  if (error.status >= 400 && error.status < 500) {
    return new Problem('invalid', 'The request cannot be read', { status: error.status });
  }
  return null;
}
