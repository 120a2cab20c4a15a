import mapValues from 'lodash/mapValues.js';
import { handovers, unitEntries, vehicles } from './kinds/board.js';
import { closures } from './kinds/closures.js';
import { cordons } from './kinds/cordons.js';
import { drawings, symbols } from './kinds/drawings.js';
import { fieldReports } from './kinds/fieldReports.js';
import { events, incidents, notes } from './kinds/incidents.js';
import { documents, folderMoves, folders } from './kinds/library.js';
import { lists } from './kinds/lists.js';
import { orgSettings } from './kinds/orgSettings.js';
import { hydrants, objects } from './kinds/places.js';
import { plumes } from './kinds/plumes.js';
import { mapData, regions } from './kinds/regions.js';
import { hasRole } from './roles.js';

const DEFAULTS = {
  links: {},
  files: [],
  together: [],
  follows: {},
  derived: {},
  name: () => '',
  features: () => [],
  marks: () => [],
};

/**
 * The kinds of record that `/sync` carries, with linked kinds before those that link to them.
 * docs/architecture.md describes a definition's members.
 */
export const COLLECTIONS = mapValues(
  {
    orgSettings,
    regions,
    mapData,
    folderMoves,
    folders,
    documents,
    objects,
    hydrants,
    fieldReports,
    vehicles,
    incidents,
    drawings,
    symbols,
    plumes,
    cordons,
    closures,
    notes,
    unitEntries,
    handovers,
    events,
  },
  (kind) => ({ ...DEFAULTS, ...kind }),
);

/** Every kind that a device can queue an edit of. */
export const KINDS = { lists, ...COLLECTIONS };

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);

export const isCollection = (name) => COLLECTION_NAMES.includes(name);

export const collectionsWhere = (test) =>
  COLLECTION_NAMES.filter((name) => test(COLLECTIONS[name]));

/** The collections whose records belong to an incident. */
export const INCIDENT_PARTS = collectionsWhere(({ links }) => links.incidentId);

/**
 * Whether a user may write to a collection and, if one is given, leave a `record` in that state.
 * `before` is what it replaces. A record of an `owned` kind is for its author and for admins.
 */
export function mayWrite(user, collection, record, before) {
  const { writer, owned } = COLLECTIONS[collection];
  if (!writer || !hasRole(user, writer)) return false;
  if (!owned || !record || hasRole(user, 'admin')) return true;
  const raises = (flag) => record[flag] && !before?.[flag];
  return (before ?? record).createdBy === user.id && !owned.adminFlags.some(raises);
}

/** Whether a conflict copy can stay beside its original. Two records cannot share one file. */
export const mayDouble = (collection) =>
  !COLLECTIONS[collection].single && !COLLECTIONS[collection].upload;

/** A record's own name, or else that of its kind. */
export const nameOf = (collection, record, { t }) =>
  KINDS[collection].name(record) || t(`recordKind.${collection}`);
