import round from 'lodash/round.js';
import { isPlaced } from '../../../domain/situation/incident.js';
import { createStore } from '../store.js';

const STREET_ZOOM = 14;

/** A point to about a kilometre, which is all that the backend is told. */
export const roughly = ({ lat, lon }) => ({ lat: round(lat, 2), lon: round(lon, 2) });

/**
 * Which place the hazard tools are about, and what they show on the map: the radar's frame (null
 * for the newest) and an unsaved plume run or cordon.
 */
export function createHazardView({ incident, position, camera }) {
  /** Where the crew's work is: at the active incident, else at the device, else on the map. */
  function currentSite() {
    const { active } = incident.getState();
    const { fix } = position.getState();
    if (active && isPlaced(active)) return { kind: 'incident', lat: active.lat, lon: active.lon };
    if (fix) return { kind: 'position', lat: fix.lat, lon: fix.lon };
    return { kind: 'map', ...camera.getState().camera.center };
  }

  return createStore({ radarTime: null, plumeDraft: null, cordonDraft: null }, (set) => ({
    setRadarTime: (radarTime) => set({ radarTime }),
    setPlumeDraft: (plumeDraft) => set({ plumeDraft }),
    setCordonDraft: (cordonDraft) => set({ cordonDraft }),
    currentSite,

    /** Where data is wanted for. Null on a first start, while the map still shows the whole world. */
    feedPoint() {
      const site = currentSite();
      return site.kind === 'map' && !camera.getState().placed ? null : roughly(site);
    },

    /** A new plume starts at the incident, else at the street in view, else at the site. */
    likelySource() {
      const site = currentSite();
      const seesStreets = camera.getState().camera.zoom >= STREET_ZOOM;
      return site.kind !== 'incident' && seesStreets ? camera.actions.focus() : site;
    },
  }));
}
