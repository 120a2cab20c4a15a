import { move, transferableSymbol, valueSymbol } from 'piscina';
import { Problem } from '../../../domain/Problem.js';

/** A task may call its second argument with buffers of its result, to spare them being copied. */
export default async function runTask({ url, name, argument }) {
  try {
    const moved = [];
    const result = await (await import(url))[name](argument, (buffer) => moved.push(buffer));
    return move({ [transferableSymbol]: moved, [valueSymbol]: { result } });
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    // An error loses its class and its own properties on the way to another thread.
    return { problem: { code: error.code, message: error.message, details: error.details } };
  }
}
