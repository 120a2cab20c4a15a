import { createHmac } from 'node:crypto';
import { compareSync, hashSync } from 'bcryptjs';

// bcrypt reads only 72 bytes, and keyboards differ in how they compose an umlaut.
const condense = (password) =>
  createHmac('sha256', 'cordon password 1').update(password.normalize('NFKC')).digest('base64');

export const hash = ({ password, cost }) => hashSync(condense(password), cost);

export const compare = ({ password, passwordHash }) =>
  compareSync(condense(password), passwordHash);
