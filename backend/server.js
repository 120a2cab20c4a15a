import { readEnvironment } from './src/config/environment.js';
import { explainFailure } from './src/explainFailure.js';
import { startServer } from './src/startServer.js';

try {
  const server = await startServer(readEnvironment());
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close().then(() => process.exit()));
  }
  console.log(`Cordon is listening on ${server.url}`);
} catch (error) {
  console.error(explainFailure(error));
  process.exit(1);
}
