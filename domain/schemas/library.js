import { z } from 'zod';
import { cleanPath } from '../library/paths.js';
import { id, instant, name, text } from './fields.js';

export const MAX_TITLE_LENGTH = 200;
export const MAX_PATH_LENGTH = 1000;

/** Folder names joined by "/"; the empty path is the top level. */
const path = text(MAX_PATH_LENGTH).overwrite(cleanPath);

/** A file's path in the tree that brought it. The tree finds it by that after a rename or move. */
const importedAs = text(MAX_PATH_LENGTH).nullish();

export const folderName = name(80).refine((typed) => !typed.includes('/'), {
  params: { key: 'info.folderSlash' },
});

export const folder = z.object({ path: path.min(1) });

export const folderMove = z.object({ from: path.min(1), to: path.min(1) });

export const libraryDocument = z.object({
  title: name(MAX_TITLE_LENGTH),
  folder: path.default(''),
  fileId: id.nullish(),
  reviewOn: z.iso.date().nullish(),
  importedAs,
});

/** `fileId` names one version of a document's file, so that the sender's own copy counts as it. */
export const documentUpload = z.object({
  filename: name(300),
  title: name(MAX_TITLE_LENGTH).optional(),
  folder: path.default(''),
  id: id.optional(),
  fileId: id.optional(),
  importedAs,
  sizeBytes: z.coerce.number().optional(),
  baseVersion: z.coerce.number().int().min(0).optional(),
  updatedAt: instant.optional(),
  replaces: id.optional(),
  deviceId: name(64).optional(),
  sentAt: instant.optional(),
});
