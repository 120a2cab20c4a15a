import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import onlyOnce from 'lodash/once.js';
import { createApp } from './createApp.js';
import { workJobs } from './jobs/work.js';
import { listenForNotices } from './models/notices.js';
import { openContext } from './openContext.js';
import { createAccountReader } from './services/accounts/accountReader.js';
import { createThrottle } from './services/accounts/throttle.js';
import { createTokens } from './services/accounts/tokens.js';
import { readOutdatedAgain } from './services/documents/readAgain.js';
import { serveLive } from './services/live/serveLive.js';

const GRACE_MS = 5000;
const IDLE_SOCKET_MS = 5 * 60_000;

// A plan of 100 MB takes long over a weak signal. Proxies reuse a connection for up to a minute.
const TIMEOUTS = { requestTimeout: 2 * 3600_000, headersTimeout: 70_000, keepAliveTimeout: 65_000 };

const withinGrace = (work) => Promise.race([work, sleep(GRACE_MS, null, { ref: false })]);

async function drain(server) {
  const sweep = setInterval(() => server.closeIdleConnections(), 20);
  await withinGrace(new Promise((resolve) => server.close(resolve)));
  clearInterval(sweep);
  server.closeAllConnections();
}

/** Serves the API and works the job queues. `close` lets running requests finish first. */
export async function startServer(config) {
  const tokens = createTokens(config);
  const opened = await openContext(config, { serving: true });
  const { db } = opened.context;
  const context = {
    ...opened.context,
    tokens,
    throttled: createThrottle(db),
    readAccount: createAccountReader(db),
  };

  try {
    await readOutdatedAgain(context);
    const notices = await listenForNotices(context);
    const server = createServer(TIMEOUTS, createApp(context)).setTimeout(IDLE_SOCKET_MS);
    await once(server.listen(config.port, config.host), 'listening');
    const live = serveLive(context, server, notices);
    const working = workJobs(context, notices);

    const { address, family, port } = server.address();
    return {
      url: `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`,
      context,
      close: onlyOnce(async () => {
        live.close();
        await drain(server);
        await opened.close(withinGrace(working));
      }),
    };
  } catch (error) {
    await opened.close();
    throw error;
  }
}
