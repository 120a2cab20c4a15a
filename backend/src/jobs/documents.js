export const documentsJobs = {};
