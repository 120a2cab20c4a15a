import { createHmac } from 'node:crypto';
import { compareSync, getRounds, hashSync } from 'bcryptjs';

// bcrypt reads only 72 bytes, and keyboards differ in how they compose an umlaut.
const condense = (password) =>
  createHmac('sha256', 'cordon password 1').update(password.normalize('NFKC')).digest('base64');

export const hash = ({ password, cost }) => hashSync(condense(password), cost);

export const hashAll = ({ passwords, cost }) =>
  passwords.map((password) => hash({ password, cost }));

export function compare({ password, passwordHash, cost }) {
  // A quick hash would give away that the account exists.
  if (getRounds(passwordHash) < cost) hash({ password, cost });
  return compareSync(condense(password), passwordHash);
}
