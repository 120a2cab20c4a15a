import union from 'lodash/union.js';
import { z } from 'zod';
import { COLLECTION_NAMES } from '../collections.js';
import { id, instant, name } from '../schemas/fields.js';

export const PUSH_LIMITS = { edits: 500, bytes: 4 * 1024 * 1024 };

const count = z.int().min(0);

/** What an edit says about itself, beside the fields of its collection. */
export const editEnvelope = z.object({
  id,
  baseVersion: count.nullish().transform((version) => version ?? 0),
  earlier: z.array(count).max(100).default([]),
  was: z.record(z.string(), z.unknown()).optional(),
  editId: count.optional(),
  afterEditId: count.optional(),
  updatedAt: instant.nullish(),
  createdAt: instant.nullish(),
  deleted: z.boolean().default(false),
  conflictOf: id.nullish(),
  conflictFields: z.array(name(60)).max(100).optional(),
  wasDelete: z.boolean().optional(),
  recovered: z.boolean().default(false),
});

/** Who wrote a record that is returned after a restore. An intake key has a name and no id. */
export const authors = z.object({
  createdBy: id.nullable(),
  updatedBy: id.nullable(),
  updatedByName: name().optional(),
});

// Each edit is checked on its own later, so that a bad one blocks no other.
const edits = z.array(z.unknown()).optional();

/**
 * The body of a push, read into one list with linked records before those that link to them. The
 * edits of collections that this version does not know come last, each to be refused.
 */
export const pushBody = z
  .looseObject({
    deviceId: name(64).optional(),
    sentAt: instant.optional(),
    mayDefer: z.boolean().optional(),
    ...Object.fromEntries(COLLECTION_NAMES.map((collection) => [collection, edits])),
  })
  .transform(({ deviceId, sentAt, mayDefer, ...lists }) => ({
    deviceId,
    sentAt,
    mayDefer,
    edits: union(COLLECTION_NAMES, Object.keys(lists))
      .filter((collection) => Array.isArray(lists[collection]))
      .flatMap((collection) => lists[collection].map((sent) => ({ collection, sent }))),
  }))
  .refine((push) => push.edits.length <= PUSH_LIMITS.edits, {
    error: `A push holds at most ${PUSH_LIMITS.edits} edits`,
  });

export const toCursor = (version) => String(version);

/** The version that a cursor stands for, or -1, which is in no history, if it is not a cursor. */
export function fromCursor(cursor = '') {
  const version = /^\d*$/.test(cursor) ? Number(cursor) : -1;
  return Number.isSafeInteger(version) ? version : -1;
}

/**
 * The first version of the next commit. Versions keep up with the clock, so a database that was
 * restored from a dump never hands out one that a device already holds.
 */
export const firstVersionAfter = (head, nowMs) => Math.max(head + 1, nowMs * 1000);
