export const mapDataJobs = {};
