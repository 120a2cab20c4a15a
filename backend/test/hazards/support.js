import { once } from 'node:events';
import { createServer } from 'node:http';
import { jobsDone } from '../support/index.js';

/** A source that answers with `reply(url, request, response)`, for as long as the test runs. */
export async function startSource(t, reply) {
  const asked = [];
  const server = createServer(async (request, response) => {
    const url = new URL(request.url, `http://${request.headers.host}`);
    asked.push(url);
    const body = await reply(url, request, response);
    response.end(typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}/`, asked, signal: t.signal };
}

/** Ends the five-minute rounds, also one that has just come due, so that requests can be counted. */
export async function stopFeedRounds(backend) {
  await backend.context.jobs.boss.unschedule('keep-feeds');
  await backend.context.db.query(`DELETE FROM pgboss.job WHERE data->>'name' = 'keep-feeds'`);
  await jobsDone(backend);
}
