import { EmptyState } from '../../../components/index.js';
import { useText } from '../../../context/text.js';

export function GaugeGone() {
  return <EmptyState icon="analytics-outline" title={useText().t('gauges.gone')} />;
}
