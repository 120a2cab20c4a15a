export const hazardsJobs = {};
