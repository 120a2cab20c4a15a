import { once } from 'node:events';
import { createServer } from 'node:http';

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
