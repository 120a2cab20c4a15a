import { createInterface } from 'node:readline';
import { Problem } from '../../domain/Problem.js';
import { PASSWORD_MIN } from '../../domain/schemas/accounts.js';

/** Asks twice at a terminal, without showing what is typed. Otherwise reads one line of input. */
export async function askPassword(username) {
  const terminal = Boolean(process.stdin.isTTY);
  const input = createInterface({ input: process.stdin, terminal, historySize: 0 });
  const lines = input[Symbol.asyncIterator]();

  async function ask(prompt) {
    if (terminal) process.stderr.write(prompt);
    const { value, done } = await lines.next();
    if (terminal) process.stderr.write('\n');
    if (done) throw new Problem('invalid', 'No password was given');
    return value;
  }

  try {
    const password = await ask(`Password for ${username}: `);
    if (password.length < PASSWORD_MIN) {
      throw new Problem('invalid', `The password needs at least ${PASSWORD_MIN} characters`);
    }
    if (terminal && password !== (await ask('Once more: '))) {
      throw new Problem('invalid', 'The two passwords differ');
    }
    return password;
  } finally {
    input.close();
  }
}
