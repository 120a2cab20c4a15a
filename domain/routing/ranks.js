/** How important a road is. The numbers are stored in road graphs. */
export const RANK = { motorway: 0, main: 1, through: 2, street: 3, lane: 4 };
