import { readEnvironment } from './src/config/environment.js';
import { explainFailure } from './src/explainFailure.js';
import { isConnectionLoss } from './src/models/database.js';
import { startServer } from './src/startServer.js';

try {
  const server = await startServer(readEnvironment());
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close().then(() => process.exit()));
  }
  // pg-boss's scheduler leaves some of its queries unawaited.
  process.on('unhandledRejection', (error) => {
    if (!isConnectionLoss(error)) throw error;
    server.context.log.error('Lost a database connection', error);
  });
  console.log(`Cordon is listening on ${server.url}`);
} catch (error) {
  console.error(explainFailure(error));
  process.exit(1);
}
