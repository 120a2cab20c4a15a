import { z } from 'zod';
import { name, text } from './fields.js';

export const folder = z.object({ path: name(1000) });

export const libraryDocument = z.object({ title: name(), folder: text(1000).default('') });
