import attempt from 'lodash/attempt.js';
import isError from 'lodash/isError.js';
import { z } from 'zod';
import { fileNameOf } from '../../../domain/library/fileName.js';
import { exportSituation } from '../../../domain/situation/exportSituation.js';
import { datedTitleOf } from '../../../domain/situation/incident.js';
import { listClosedIncidents } from '../models/streams.js';
import { listClosed } from '../services/incidents/listClosed.js';
import { raiseAlarm } from '../services/incidents/raiseAlarm.js';
import { readAlarm } from '../services/incidents/readAlarm.js';
import { readSituation } from '../services/incidents/readSituation.js';
import { pathId } from './pathId.js';

const isTimeZone = (timeZone) =>
  !isError(attempt(() => new Intl.DateTimeFormat('en', { timeZone })));

const readerQuery = z.object({
  language: z.enum(['en', 'de']).default('en'),
  units: z.enum(['metric', 'us']).default('metric'),
  timeZone: z
    .string()
    .refine(isTimeZone, 'Expected a time zone such as Europe/Berlin')
    .default('UTC'),
});

const closedQuery = z.object({
  q: z.string().optional(),
  before: z
    .string()
    .regex(/^[\w:.+-]+$/)
    .optional(),
});

export async function sendClosed(req, res) {
  const readClosed = (range) =>
    listClosedIncidents(req.app.locals.context.db, req.user.orgId, range);
  res.json(await listClosed(readClosed, closedQuery.parse(req.query)));
}

export async function receiveAlarm(req, res) {
  const alarm = await readAlarm(req.body, req.get('Content-Type'));
  const outcome = await raiseAlarm(req.app.locals.context, req.user, alarm);
  res.status(outcome.repeated ? 200 : 201).json(outcome);
}

export async function sendReport(req, res) {
  const { context } = req.app.locals;
  const reader = readerQuery.parse(req.query);
  const { orgId } = req.user;
  // An organization's reports take one thread between them, which leaves the others to everyone else.
  await context.oneAtATime(`reports ${orgId}`, async () => {
    if (res.closed) return;
    const situation = await readSituation(context, orgId, pathId(req));
    const { makeReport } = await import('../services/incidents/report/makeReport.js');
    const pdf = await makeReport(context, situation, reader);
    res.attachment(fileNameOf(datedTitleOf(situation.incident), 'pdf')).send(pdf);
  });
}

export async function sendSituation(req, res) {
  const situation = await readSituation(req.app.locals.context, req.user.orgId, pathId(req));
  res
    .attachment(fileNameOf(datedTitleOf(situation.incident), 'geojson'))
    .json(exportSituation(situation));
}
