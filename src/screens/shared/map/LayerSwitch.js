import { ToggleRow } from '../../../components/index.js';
import { useLayerSwitchActions, useLayerSwitches, useMapParts } from '../../../context/stores.js';

/** The row that switches a map layer on and off. */
export function LayerSwitch({ layer, ...props }) {
  const { icon } = useMapParts().layers[layer];
  const on = useLayerSwitches((state) => state.layers[layer]);
  const { setLayer } = useLayerSwitchActions();
  return <ToggleRow icon={icon} value={on} onChange={(next) => setLayer(layer, next)} {...props} />;
}
