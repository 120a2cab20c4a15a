import { useCallback } from 'react';
import { formatPoint } from '../../../../domain/coordinates.js';
import { useLoaded } from '../../../components/index.js';
import { useOnline, useSearchActions, useSearchIndex, useText } from '../../../context/stores.js';

/** A spot this close to an address counts as being at that address. */
export const AT_ADDRESS_M = 40;

/**
 * The `address` nearest to a place that has none of its own, and `near`, which words it. Outside
 * the downloaded regions the server is asked, if it can be reached.
 */
export function useNearestAddress({ lat, lon, address: own }) {
  const { t, format } = useText();
  const { nearestAddress, geocode } = useSearchActions();
  const online = useOnline();
  const books = useSearchIndex((state) => state.books);

  const lookUp = useCallback(() => nearestAddress({ lat, lon }), [nearestAddress, lat, lon]);
  const askServer = useCallback(
    (signal) => geocode(formatPoint({ lat, lon }), { lat, lon }, signal),
    [geocode, lat, lon],
  );
  const local = useLoaded(!own && lookUp, { renewOn: books, keepLast: true });
  const remote = useLoaded(!own && online && local.done && !local.value && askServer);
  const address = local.value ?? remote.value?.[0]?.nearest;

  if (!address || own) return {};
  const values = { address: address.label, distance: format.distance(address.distanceM) };
  return {
    address,
    near: t(address.distanceM <= AT_ADDRESS_M ? 'place.near' : 'place.nearAt', values),
  };
}
