import { json, raw } from 'express';
import { Problem } from '../../../domain/Problem.js';
import { tooLarge } from '../services/problems.js';

const MOST_DEPTH = 16;

// Scripts often leave the content type at their tool's default.
const anyType = () => true;

const nestsBeyond = (value, depth) =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some((inner) => nestsBeyond(inner, depth - 1)));

function checkDepth(body = {}) {
  if (!nestsBeyond(body, MOST_DEPTH)) return body;
  throw new Problem('invalid', `JSON may nest at most ${MOST_DEPTH} levels deep`);
}

const bodyReader = (parser, limit, finish) => [
  // Express's parsers read an oversized body to its end before they refuse it.
  (req, _res, next) => next(Number(req.get('Content-Length')) > limit ? tooLarge(limit) : null),
  parser({ limit, type: anyType }),
  (req, _res, next) => {
    req.body = finish(req.body);
    next();
  },
];

export const jsonBody = (limitBytes = 64 * 1024) => bodyReader(json, limitBytes, checkDepth);

export const rawBody = (limitBytes) =>
  bodyReader(raw, limitBytes, (body) => body ?? Buffer.alloc(0));

/** Refuses multipart forms, whose boundaries and headers would be stored as part of the file. */
export function refuseForms(req, _res, next) {
  // An alarm is no file, and is taken in any form.
  if (!req.is('multipart') || req.path.startsWith('/alarms')) return next();
  throw new Problem('unsupported_form', 'Send the file itself as the body, not a multipart form');
}
