import { Button } from '../../../components/index.js';
import {
  useCameraActions,
  useLayerSwitchActions,
  useToolActions,
  useToolStore,
} from '../../../context/stores.js';
import { useText } from '../../../context/text.js';
import { topTool } from '../../../stores/map/tools.js';
import { useShowOnMap } from '../../shared/map/useShowOnMap.js';

export function ShowGaugeButton({ gauge: { lat, lon } }) {
  const { t } = useText();
  const toolActions = useToolActions();
  const layerSwitchActions = useLayerSwitchActions();
  const cameraActions = useCameraActions();
  const toolStore = useToolStore();
  const showOnMap = useShowOnMap();

  function centerOnGauge() {
    const { closeTool } = toolActions;
    const { setLayer } = layerSwitchActions;
    const { moveTo } = cameraActions;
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
