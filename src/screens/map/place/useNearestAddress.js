import { useEffect, useState } from 'react';
import { formatPoint } from '../../../../domain/coordinates.js';
import { useConnectionStore, useSearchActions, useSearchIndex } from '../../../context/stores.js';
import { useText } from '../../../context/text.js';

/** Within this, an address names the spot. */
export const AT_ADDRESS_M = 40;

/**
 * The `address` nearest to a place that has none of its own, and `near`, which words it. Outside
 * the downloaded regions the server is asked, if it can be reached.
 */
export function useNearestAddress({ lat, lon, address: own }) {
  const { t, format } = useText();
  const searchActions = useSearchActions();
  const connection = useConnectionStore();
  const books = useSearchIndex((state) => state.books);
  const [address, setAddress] = useState(null);

  useEffect(() => {
    const request = new AbortController();
    async function find(point) {
      const { nearestAddress, geocode } = searchActions;
      const local = await nearestAddress(point);
      if (request.signal.aborted) return;
      setAddress(local);
      if (local || !connection.getState().online) return;
      const [result] = await geocode(formatPoint(point), point, request.signal);
      if (!request.signal.aborted) setAddress(result?.nearest);
    }
    if (!own) find({ lat, lon });
    return () => request.abort();
  }, [searchActions, connection, books, lat, lon, own]);

  if (!address || own) return {};
  const values = { address: address.label, distance: format.distance(address.distanceM) };
  return {
    address,
    near: t(address.distanceM <= AT_ADDRESS_M ? 'place.near' : 'place.nearAt', values),
  };
}
