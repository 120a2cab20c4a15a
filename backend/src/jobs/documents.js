import { PASSES } from '../services/documents/passes.js';
import { giveUpReading, readPages } from '../services/documents/readPages.js';

export const documentsJobs = Object.fromEntries(
  Object.values(PASSES).map((pass) => [
    pass.job,
    {
      run: (context, file) => readPages(context, pass, file),
      giveUp: (context, file) => giveUpReading(context, pass, file),
    },
  ]),
);
