import round from 'lodash/round.js';
import { isPlaced } from '../../../domain/situation/incident.js';

const STREET_ZOOM = 14;

/** Where the crew's work is: at the active incident, else at the device, else on the map. */
export function siteOf({ incident, position, map }) {
  const { active } = incident.getState();
  const { fix } = position.getState();
  if (active && isPlaced(active)) return { kind: 'incident', lat: active.lat, lon: active.lon };
  if (fix) return { kind: 'position', lat: fix.lat, lon: fix.lon };
  return { kind: 'map', ...map.getState().camera.center };
}

/** A point to about a kilometre, which is all that the backend is told. */
export const roughly = ({ lat, lon }) => ({ lat: round(lat, 2), lon: round(lon, 2) });

/** Where data is wanted for. Null on a first start, while the map still shows the whole world. */
export function focusOf(services) {
  const site = siteOf(services);
  return site.kind === 'map' && !services.map.getState().placed ? null : roughly(site);
}

/** A new plume starts at the incident, else at the street in view, else at the site. */
export function likelySource(services) {
  const site = siteOf(services);
  const { camera, focus } = services.map.getState();
  return site.kind !== 'incident' && camera.zoom >= STREET_ZOOM ? focus() : site;
}
