import { adminRoutes } from './admin.js';
import { documentsRoutes } from './documents.js';
import { geocodeRoutes } from './geocode.js';
import { hazardsRoutes } from './hazards.js';
import { incidentsRoutes } from './incidents.js';
import { listsRoutes } from './lists.js';
import { mapDataRoutes } from './mapData.js';
import { sessionsRoutes } from './sessions.js';
import { syncRoutes } from './sync.js';
import { uploadsRoutes } from './uploads.js';

export const ROUTES = [
  syncRoutes,
  sessionsRoutes,
  adminRoutes,
  uploadsRoutes,
  documentsRoutes,
  listsRoutes,
  geocodeRoutes,
  mapDataRoutes,
  incidentsRoutes,
  hazardsRoutes,
];
