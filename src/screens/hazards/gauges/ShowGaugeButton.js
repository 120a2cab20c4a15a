import { Button } from '../../../components/index.js';
import {
  useCameraActions,
  useLayerSwitchActions,
  useText,
  useToolActions,
  useToolStore,
} from '../../../context/stores.js';
import { topTool } from '../../../stores/map/tools.js';
import { useShowOnMap } from '../../shared/map/useShowOnMap.js';

export function ShowGaugeButton({ gauge: { lat, lon } }) {
  const { t } = useText();
  const { closeTool } = useToolActions();
  const { setLayer } = useLayerSwitchActions();
  const { moveTo } = useCameraActions();
  const toolStore = useToolStore();
  const showOnMap = useShowOnMap();

  function centerOnGauge() {
    if (topTool(toolStore.getState())?.name === 'layers') closeTool();
    setLayer('gauges', true);
    moveTo({ center: { lat, lon }, zoom: 14 });
    showOnMap();
  }

  return (
    <Button
      variant="secondary"
      icon="map-outline"
      label={t('gauges.showOnMap')}
      onPress={centerOnGauge}
    />
  );
}
