import max from 'lodash/max.js';
import { useStore } from 'zustand';
import { useFeedStore, useOnline } from '../../context/stores.js';

const DATA_TIME = {
  weather: ({ data }) => data?.fetchedAt,
  radar: ({ frames }) => frames.at(-1)?.time,
  gauges: ({ data }) => max(data?.map((gauge) => gauge.measuredAt)),
};

function absenceOf({ status, problem, loaded, refreshing }, online) {
  if (status === 'no_source') return 'noSource';
  if (loaded && online === false) return 'offline';
  if (status === 'failing' || problem) return 'failing';
  return !loaded || refreshing || status === 'pending' ? 'loading' : 'nothing';
}

/** A layer's store, with the `time` of its data or, if it has none, the `absence` that says why. */
export function useFeed(name) {
  const store = useFeedStore(name);
  const feed = useStore(store);
  const { refresh } = store.actions;
  const online = useOnline();
  const time = DATA_TIME[name](feed);
  return { ...feed, refresh, online, time, absence: time ? null : absenceOf(feed, online) };
}
