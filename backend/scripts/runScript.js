import { readEnvironment } from '../src/config/environment.js';
import { explainFailure } from '../src/explainFailure.js';
import { openContext } from '../src/openContext.js';

/** Runs an operator's command on the migrated database, and reports a failure in one line. */
export async function runScript(usage, work) {
  try {
    const { context, close } = await openContext(readEnvironment({ LOG_LEVEL: 'error' }));
    try {
      await work(context);
    } finally {
      await close();
    }
  } catch (error) {
    console.error(/^ERR_PARSE_ARGS/.test(error.code) ? usage : explainFailure(error));
    process.exitCode = 1;
  }
}
