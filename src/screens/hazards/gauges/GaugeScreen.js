import { Screen } from '../../../components/index.js';
import { useText } from '../../../context/text.js';
import { GaugeDetail } from './GaugeDetail.js';
import { GaugeGone } from './GaugeGone.js';
import { ShowGaugeButton } from './ShowGaugeButton.js';
import { useGauge } from './useGauges.js';

export function GaugeScreen({ route }) {
  const { t } = useText();
  const gauge = useGauge(route.params.id);
  return (
    <Screen
      title={gauge?.name ?? t('hazards.layer.gauges')}
      subtitle={gauge?.away}
      footer={gauge && <ShowGaugeButton gauge={gauge} />}
    >
      {gauge ? <GaugeDetail gauge={gauge} /> : <GaugeGone />}
    </Screen>
  );
}
