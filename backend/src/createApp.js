import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { answerError, unknownRoute } from './middleware/errors.js';
import { requestLog } from './middleware/requestLog.js';
import { ROUTES } from './routes/index.js';

const EXPOSED = ['Content-Range', 'Content-Disposition', 'ETag', 'Retry-After'];

// A phone's HTTP cache would keep replies beyond the wipe of its account.
function neverCached(_req, res, next) {
  res.setHeader('Cache-Control', 'no-store');
  next();
}

export function createApp(context) {
  const { corsOrigins, trustedProxies, logLevel } = context.config;
  const app = express().disable('etag').disable('x-powered-by').set('trust proxy', trustedProxies);
  app.locals.context = context;

  if (logLevel === 'info') app.use(requestLog(context.log));
  app.use(helmet(), neverCached, compression());
  if (corsOrigins.length > 0) {
    app.use(cors({ origin: corsOrigins, exposedHeaders: EXPOSED, maxAge: 7200 }));
  }
  for (const routes of ROUTES) app.use(routes(context));
  return app.use(unknownRoute, answerError);
}
