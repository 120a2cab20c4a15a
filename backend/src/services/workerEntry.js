import { Problem } from '../../../domain/Problem.js';

export default async function runTask({ url, name, argument }) {
  try {
    return { result: await (await import(url))[name](argument) };
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    // An error loses its class and its own properties on the way to another thread.
    return { problem: { code: error.code, message: error.message, details: error.details } };
  }
}
