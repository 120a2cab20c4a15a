import { useEffect, useState } from 'react';
import { useAppStore } from '../../../context/services.js';
import { useText } from '../../../context/text.js';

/** Within this, an address names the spot. */
export const AT_ADDRESS_M = 40;

/** Words where a point lies, such as "Near Mill Street 12". Null while no address is near. */
export function useNearestAddress({ lat, lon }) {
  const { t, format } = useText();
  const nearestAddress = useAppStore('search', (search) => search.nearestAddress);
  const books = useAppStore('search', (search) => search.books);
  const [found, setFound] = useState(null);

  useEffect(() => {
    let wanted = true;
    nearestAddress({ lat, lon }).then((address) => wanted && setFound(address));
    return () => {
      wanted = false;
    };
  }, [nearestAddress, books, lat, lon]);

  if (!found) return null;
  const values = { address: found.label, distance: format.distance(found.distanceM) };
  return t(found.distanceM <= AT_ADDRESS_M ? 'place.near' : 'place.nearAt', values);
}
