import { leastHoses } from '../../../../domain/hoses.js';
import { measureOf } from '../../../../domain/situation/measures.js';

/** How many supply hoses a drawn line takes, or '' for any other item. */
export const describeHoses = (item, { t, units }) =>
  item.kind === 'line' || item.kind === 'freehand'
    ? t('place.hoses', { count: leastHoses(measureOf(item).lengthM, units) })
    : '';
