import { createStore } from 'zustand/vanilla';
import { focusOf, roughly } from '../../services/hazards/focus.js';
import { createRadarPictures } from '../../services/hazards/radarPictures.js';
import { every, untilAborted } from '../../services/lifetime.js';
import { createFeedStore } from './feed.js';

const CHECK_EVERY_MS = 2000;

export function createHazardStores(services) {
  const { api, connection, device, incident, position, signal } = services;
  // What open tools show on the map: the radar's frame (null for the newest) and an unsaved run.
  const hazardView = createStore(() => ({ radarTime: null, plumeDraft: null }));
  const feed = (name, parts) =>
    createFeedStore(services, { name, focus: () => focusOf(services), ...parts });

  const feeds = {
    weather: feed('weather', {
      focus() {
        const { plumeDraft } = hazardView.getState();
        return plumeDraft ? roughly(plumeDraft) : focusOf(services);
      },
      async load(query) {
        const { status, ...snapshot } = await api.get('/weather', { query });
        return { status, data: snapshot.fetchedAt ? snapshot : null };
      },
    }),
    radar: feed('radar', {
      initial: { frames: [], legend: null },
      ...createRadarPictures(services),
    }),
    gauges: feed('gauges', {
      async load(query) {
        const { status, gauges } = await api.get('/gauges', { query });
        return { status, data: gauges.length || status === 'ok' ? gauges : null };
      },
    }),
  };

  const check = () => Object.values(feeds).forEach((store) => store.getState().refreshIfDue());
  untilAborted(
    signal,
    every(CHECK_EVERY_MS, check),
    ...[connection, incident, position, device.appState].map((source) => source.subscribe(check)),
  );

  return { ...feeds, hazardView };
}
