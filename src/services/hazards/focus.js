import { isPlaced } from '../../../domain/situation/incident.js';

const roughly = (degrees) => Math.round(degrees * 100) / 100;

/** Where the crew's work is: at the active incident, else at the device, else on the map. */
export function siteOf({ incident, position, map }) {
  const { active } = incident.getState();
  const { fix } = position.getState();
  if (active && isPlaced(active)) return { kind: 'incident', lat: active.lat, lon: active.lon };
  if (fix) return { kind: 'position', lat: fix.lat, lon: fix.lon };
  return { kind: 'map', ...map.getState().camera.center };
}

/** The site to about a kilometre, which is all that the backend is told. */
export function roughSiteOf(services) {
  const { lat, lon } = siteOf(services);
  return { lat: roughly(lat), lon: roughly(lon) };
}

/** Null on a first start, while the map still shows the whole world. */
export const focusOf = (services) =>
  siteOf(services).kind === 'map' && !services.map.getState().placed ? null : roughSiteOf(services);
