import sortBy from 'lodash/sortBy.js';
import { useMemo, useState } from 'react';
import { distanceM } from '../../../../domain/geo.js';
import { useGaugeFeed, useHazardViewActions, useText } from '../../../context/stores.js';
import { wayBetween } from '../../shared/places/wayTo.js';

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
        away: wayBetween(site, gauge, { format }),
      })),
    [data, site, format],
  );
  return { site, gauges };
}

export const useGauge = (id) => useGauges().gauges.find((gauge) => gauge.id === id);
