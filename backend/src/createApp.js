import { parse } from 'node:querystring';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import pickBy from 'lodash/pickBy.js';
import morgan from 'morgan';
import { refuseForms } from './middleware/bodies.js';
import { answerError, unknownRoute } from './middleware/errors.js';
import { ROUTES } from './routes/index.js';

const EXPOSED = [
  'Content-Range',
  'Content-Disposition',
  'ETag',
  'Retry-After',
  'Location',
  'Upload-Offset',
  'Upload-Length',
];

// No reply is a web page, so none may load anything or be framed.
const contentSecurityPolicy = {
  useDefaults: false,
  directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
};

/** Logs the route's pattern, not the URL, which may hold a searched address or a position. */
const requestLog = (log) =>
  morgan(
    (tokens, req, res) =>
      [
        req.method,
        req.route?.path ?? '(no route)',
        tokens.status(req, res) ?? 'aborted',
        `${tokens['total-time'](req, res, 0)} ms`,
      ].join(' '),
    { stream: { write: (line) => log.info(line.trimEnd()) } },
  );

// A phone's HTTP cache would keep replies beyond the wipe of its account.
function neverCached(_req, res, next) {
  res.setHeader('Cache-Control', 'no-store');
  next();
}

// Scripts fill a template such as "?folder=&id=", so an empty parameter counts as absent.
const parseQuery = (text) => pickBy(parse(text));

export function createApp(context) {
  const { corsOrigins, trustedProxies, logLevel } = context.config;
  const app = express()
    .disable('etag')
    .set('trust proxy', trustedProxies)
    .set('query parser', parseQuery);
  app.locals.context = context;

  if (logLevel === 'info') app.use(requestLog(context.log));
  app.use(helmet({ contentSecurityPolicy }), neverCached, compression({ level: 3 }));
  if (corsOrigins.length > 0) {
    app.use(cors({ origin: corsOrigins, exposedHeaders: EXPOSED, maxAge: 7200 }));
  }
  app.use(refuseForms);
  for (const routes of ROUTES) app.use(routes(context));
  return app.use(unknownRoute, answerError);
}
