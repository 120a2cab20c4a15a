import { Sheet } from '../../../components/index.js';
import { useToolActions } from '../../../context/stores.js';
import { useText } from '../../../context/text.js';
import { GaugeDetail } from './GaugeDetail.js';
import { GaugeGone } from './GaugeGone.js';
import { useGauge } from './useGauges.js';

export function GaugeTool({ id }) {
  const { t } = useText();
  const gauge = useGauge(id);
  const { closeTool } = useToolActions();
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
