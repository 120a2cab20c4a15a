import morgan from 'morgan';

/** Logs the route's pattern, not the URL, which may hold a searched address or a position. */
export const requestLog = (log) =>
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
