import sortBy from 'lodash/sortBy.js';
import { useMemo, useState } from 'react';
import { bearingDeg, distanceM } from '../../../../domain/geo.js';
import { useGaugeFeed, useHazardViewActions, useText } from '../../../context/stores.js';

/** The gauges, nearest to the `site` first, each with how far `away` it is in words. */
export function useGauges() {
  const { format } = useText();
  const { currentSite } = useHazardViewActions();
  const [site] = useState(currentSite);
  const data = useGaugeFeed((feed) => feed.data);
  const gauges = useMemo(
    () =>
      sortBy(data, (gauge) => distanceM(site, gauge)).map((gauge) => ({
        ...gauge,
        away: `${format.distance(distanceM(site, gauge))} ${format.compass(bearingDeg(site, gauge))}`,
      })),
    [data, site, format],
  );
  return { site, gauges };
}

export const useGauge = (id) => useGauges().gauges.find((gauge) => gauge.id === id);
