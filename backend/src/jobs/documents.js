import { PASSES } from '../services/documents/passes.js';
import { readPages } from '../services/documents/readPages.js';

export const documentsJobs = Object.fromEntries(
  Object.values(PASSES).map((pass) => [
    pass.job,
    { run: (context, file, attempt) => readPages(context, pass, file, attempt) },
  ]),
);
