import { createRadarPictures } from '../../services/hazards/radarPictures.js';
import { every, untilAborted } from '../../services/lifetime.js';
import { createFeedStore } from './feed.js';
import { roughly } from './view.js';

const CHECK_EVERY_MS = 2000;

/** The `weather`, `radar` and `gauges` stores, each refreshed when it is due. */
export function createFeedStores({
  device,
  log,
  api,
  signal,
  vault,
  keeper,
  connection,
  incident,
  position,
  hazardView,
}) {
  const { feedPoint } = hazardView.actions;
  const feed = (name, parts) =>
    createFeedStore(
      { connection, device, log, signal, vault },
      { name, focus: feedPoint, ...parts },
    );

  const feeds = {
    weather: feed('weather', {
      focus() {
        const { plumeDraft, cordonDraft } = hazardView.getState();
        const draft = plumeDraft ?? cordonDraft;
        return draft ? roughly(draft) : feedPoint();
      },
      async load(query) {
        const { status, ...snapshot } = await api.get('/weather', { query });
        return { status, data: snapshot.fetchedAt ? snapshot : null };
      },
    }),
    radar: feed('radar', {
      initial: { frames: [], legend: null },
      ...createRadarPictures({ api, files: device.files, keeper }),
    }),
    gauges: feed('gauges', {
      async load(query) {
        const { status, gauges } = await api.get('/gauges', { query });
        return { status, data: gauges.length || status === 'ok' ? gauges : null };
      },
    }),
  };

  const check = () => Object.values(feeds).forEach((store) => store.actions.refreshIfDue());
  untilAborted(
    signal,
    every(CHECK_EVERY_MS, check),
    ...[connection, incident, position, device.appState].map((source) => source.subscribe(check)),
  );

  return feeds;
}
