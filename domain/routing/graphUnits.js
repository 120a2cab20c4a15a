/** Road graphs hold coordinates as OpenStreetMap does: whole ten-millionths of a degree. */
export const UNITS_PER_DEGREE = 1e7;

export const toUnits = (degrees) => Math.round(degrees * UNITS_PER_DEGREE);

export const pointAt = (x, y) => ({ lat: y / UNITS_PER_DEGREE, lon: x / UNITS_PER_DEGREE });
