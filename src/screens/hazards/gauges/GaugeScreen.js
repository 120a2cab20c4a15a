import { EmptyState, Screen, Sheet } from '../../../components/index.js';
import { useText, useToolActions } from '../../../context/stores.js';
import { GaugeDetail } from './GaugeDetail.js';
import { ShowGaugeButton } from './ShowGaugeButton.js';
import { useGauge } from './useGauges.js';

function GaugeIn({ Frame, gauge, ...props }) {
  const { t } = useText();
  return (
    <Frame title={gauge?.name ?? t('hazards.layer.gauges')} subtitle={gauge?.away} {...props}>
      {gauge ? (
        <GaugeDetail gauge={gauge} />
      ) : (
        <EmptyState icon="analytics-outline" title={t('gauges.gone')} />
      )}
    </Frame>
  );
}

export function GaugeScreen({ route }) {
  const gauge = useGauge(route.params.id);
  return (
    <GaugeIn Frame={Screen} gauge={gauge} footer={gauge && <ShowGaugeButton gauge={gauge} />} />
  );
}

export function GaugeTool({ id }) {
  return <GaugeIn Frame={Sheet} broad gauge={useGauge(id)} onClose={useToolActions().closeTool} />;
}
