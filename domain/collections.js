import { drawing, incident, note, tacticalSymbol } from './schemas/incidents.js';
import { folder, libraryDocument } from './schemas/library.js';
import { hydrant, mapObject } from './schemas/places.js';
import { plumeRun } from './schemas/plumes.js';
import { region } from './schemas/regions.js';

const ofIncident = { writer: 'commander', links: { incidentId: 'incidents' } };

/**
 * Everything that travels through `/sync`, with linked collections before those that link to them.
 * `schema` holds the fields that a device may write, `writer` the least role that may write them,
 * and `links` the fields that name other records. An `uploaded` record begins with its file, so a
 * push can change it but not create it. Only the server writes a collection without a schema.
 */
export const COLLECTIONS = {
  regions: { schema: region, writer: 'admin' },
  mapData: {},
  folders: { schema: folder, writer: 'admin' },
  documents: { schema: libraryDocument, writer: 'admin', uploaded: true },
  objects: { schema: mapObject, writer: 'admin', links: { documentIds: 'documents' } },
  hydrants: { schema: hydrant, writer: 'admin' },
  incidents: { schema: incident, writer: 'commander' },
  drawings: { schema: drawing, ...ofIncident },
  symbols: { schema: tacticalSymbol, ...ofIncident },
  plumes: { schema: plumeRun, ...ofIncident },
  notes: { schema: note, ...ofIncident },
  events: {},
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);
