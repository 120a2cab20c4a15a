import { isConnectionLoss } from './models/database.js';
import { problemOf } from './services/problems.js';

const REFUSED_BY_DATABASE = /^(28|3D000|42501)/;

/** Why the server or a script cannot go on: one sentence for the operator where the cause is known. */
export function explainFailure(error) {
  const { code, message, syscall } = error;
  if (syscall === 'listen') return `Cannot listen there (${message}). Check HOST and PORT.`;
  if (REFUSED_BY_DATABASE.test(code) || message.startsWith('SASL')) {
    return `PostgreSQL refused: ${message}. Check DATABASE_URL.`;
  }
  if (isConnectionLoss(error)) {
    return `Cannot reach PostgreSQL (${message || code}). Start it, or check DATABASE_URL.`;
  }
  return problemOf(error)?.message ?? error.stack;
}
