export const FOOT_M = 0.3048;
export const MILE_M = 1609.344;
export const INCH_M = FOOT_M / 12;
export const INCH_CM = 2.54;
export const ACRE_M2 = 4046.8564224;
export const GALLON_L = 3.785411784;
export const POUND_T = 0.00045359237;
export const PSI_BAR = 0.0689475729;

/** Sizes are decimal, as both phone systems show them. */
export const MB = 1_000_000;
