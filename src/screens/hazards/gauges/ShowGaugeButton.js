import { Button } from '../../../components/index.js';
import { useServices } from '../../../context/services.js';
import { useText } from '../../../context/text.js';
import { topTool } from '../../../stores/map/tools.js';
import { useShowOnMap } from '../../map/useShowOnMap.js';

export function ShowGaugeButton({ gauge: { lat, lon } }) {
  const { t } = useText();
  const { map } = useServices();
  const showOnMap = useShowOnMap();

  function show() {
    const { closeTool, setLayer, moveTo } = map.getState();
    if (topTool(map.getState())?.name === 'layers') closeTool();
    setLayer('gauges', true);
    moveTo({ center: { lat, lon }, zoom: 14 });
    showOnMap();
  }

  return (
    <Button variant="secondary" icon="map-outline" label={t('gauges.showOnMap')} onPress={show} />
  );
}
