import { useNavigation } from '@react-navigation/native';
import { IconButton, ToggleRow } from '../../components/index.js';
import { useLayerSwitchActions, useLayerSwitches, useToolActions } from '../../context/stores.js';
import { useText } from '../../context/text.js';
import { DataAge } from './DataAge.js';
import { LAYER_ICONS } from './layerIcons.js';
import { useFeed } from './useFeed.js';
import { timeOfRun, usePlumeRuns } from './usePlumeRuns.js';

function LayerRow({ layer, time, missing, onOpen }) {
  const { t } = useText();
  const shown = useLayerSwitches((map) => map.layers[layer]);
  const { setLayer } = useLayerSwitchActions();
  return (
    <ToggleRow
      icon={LAYER_ICONS[layer]}
      title={t(`hazards.layer.${layer}`)}
      subtitle={time ? null : missing}
      value={shown}
      onChange={(on) => setLayer(layer, on)}
      action={
        <IconButton icon="chevron-forward" label={t(`hazards.open.${layer}`)} onPress={onOpen} />
      }
    >
      {time && <DataAge layer={layer} time={time} />}
    </ToggleRow>
  );
}

function FeedRow({ layer, onOpen }) {
  const { t } = useText();
  const { time, absence } = useFeed(layer);
  return (
    <LayerRow
      layer={layer}
      time={time}
      missing={absence && t(`hazards.absence.${absence}`)}
      onOpen={onOpen}
    />
  );
}

export function HazardLayerRows() {
  const { t } = useText();
  const navigation = useNavigation();
  const { openTool, peek } = useToolActions();
  const [oldest] = usePlumeRuns();
  return (
    <>
      <FeedRow layer="weather" onOpen={() => peek('weather')} />
      <FeedRow layer="radar" onOpen={() => peek('radar')} />
      <LayerRow
        layer="plume"
        time={oldest && timeOfRun(oldest)}
        missing={t('plume.none')}
        onOpen={() => openTool('plume')}
      />
      <FeedRow layer="gauges" onOpen={() => navigation.navigate('Gauges')} />
    </>
  );
}
