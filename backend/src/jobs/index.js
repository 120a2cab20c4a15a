import { removeAbandonedBlobs } from '../models/blobs.js';
import { documentsJobs } from './documents.js';
import { hazardsJobs } from './hazards.js';
import { mapDataJobs } from './mapData.js';

/** Each job by name: `{ run(context, data), giveUp(context, data), cron, retryLimit }`. */
export const JOBS = {
  'sweep-uploads': { cron: '17 3 * * *', run: ({ db }) => removeAbandonedBlobs(db) },
  ...documentsJobs,
  ...hazardsJobs,
  ...mapDataJobs,
};
