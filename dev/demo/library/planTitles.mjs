export const INSPECTION_TITLE = 'Sprinkler inspection (scan)';

export const planTitleOf = ({ name }) => `${name}, fire plan`;
