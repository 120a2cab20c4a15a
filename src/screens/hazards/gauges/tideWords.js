import sortBy from 'lodash/sortBy.js';
import { nextTides } from '../../../../domain/hazards/levels.js';

/** The next high and low water as `{ label, value }`, the sooner first. */
export function tideWords({ tides }, now, { t, format }) {
  const next = Object.entries(nextTides(tides?.extremes ?? [], now)).filter(([, time]) => time);
  return sortBy(next, 1).map(([name, time]) => ({
    label: t(`gauges.${name}`),
    value: format.time(time),
  }));
}
