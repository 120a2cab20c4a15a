export const hazardsTools = {};
