import { preplan } from '../schemas/preplans.js';

/** The fields that a list can fill besides the position, in the order that an export has them. */
export const LIST_FIELDS = {
  hydrants: [
    'kind',
    'flowLpm',
    'status',
    'ref',
    'diameterMm',
    'pressureBar',
    'inspectedOn',
    'notes',
  ],
  objects: ['name', 'type', 'address', 'notes', 'ref', ...Object.keys(preplan.shape)],
};

/** Columns that together make an address, where a list has no single one. */
export const ADDRESS_PARTS = ['street', 'place', 'houseNumber', 'postcode', 'town'];

/** Text that a spreadsheet would run as a formula, or turn into a number or a date. */
export const NEEDS_APOSTROPHE = /^'*([=+\-@\t\r]|(0\d+|\d{12,}|\d+([-/.,:eE]\d+)+)$)/;
