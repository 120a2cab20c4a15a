import { storable } from '../schemas/fields.js';
import { MAX_TITLE_LENGTH } from '../schemas/library.js';
import { stemOf } from './fileTypes.js';

export const titleOf = (filename) => storable(stemOf(filename).slice(0, MAX_TITLE_LENGTH)).trim();

/** Android ends an app that draws a bitmap of more than 100 MB. */
export const MAX_PICTURE_PIXELS = 24_500_000;

/** The blobs that the server makes of a file. Only an oversized picture has a `reduced` one. */
export const DERIVED = ['text', 'preview', 'reduced'];

/**
 * What the server knows of a file that it has yet to read. `reading` goes from "text" through
 * "ocr" to "done", or ends as "locked" or "unreadable".
 */
export const UNREAD = {
  reading: 'text',
  pageCount: null,
  unreadPages: [],
  paper: null,
  text: null,
  preview: null,
  reduced: null,
};

export const isBeingRead = ({ reading }) => reading === 'text' || reading === 'ocr';
