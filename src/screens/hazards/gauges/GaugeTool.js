import { Sheet } from '../../../components/index.js';
import { useAppStore } from '../../../context/services.js';
import { useText } from '../../../context/text.js';
import { GaugeDetail } from './GaugeDetail.js';
import { GaugeGone } from './GaugeGone.js';
import { useGauge } from './useGauges.js';

export function GaugeTool({ id }) {
  const { t } = useText();
  const gauge = useGauge(id);
  const closeTool = useAppStore('map', (map) => map.closeTool);
  return (
    <Sheet
      title={gauge?.name ?? t('hazards.layer.gauges')}
      subtitle={gauge?.away}
      onClose={closeTool}
    >
      {gauge ? <GaugeDetail gauge={gauge} /> : <GaugeGone />}
    </Sheet>
  );
}
