import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/index.js';
import { useText, useToolActions } from '../../context/stores.js';
import { LayerSwitch } from '../shared/map/LayerSwitch.js';
import { DataAge } from './DataAge.js';
import { useFeed } from './useFeed.js';
import { timeOfRun, usePlumeRuns } from './usePlumeRuns.js';

function LayerRow({ layer, time, missing, onOpen }) {
  const { t } = useText();
  return (
    <LayerSwitch
      layer={layer}
      title={t(`hazards.layer.${layer}`)}
      subtitle={time ? null : missing}
      action={
        <IconButton icon="chevron-forward" label={t(`hazards.open.${layer}`)} onPress={onOpen} />
      }
    >
      {time && <DataAge layer={layer} time={time} />}
    </LayerSwitch>
  );
}

export function FeedRow({ layer, onOpen }) {
  const { peek } = useToolActions();
  const { t } = useText();
  const { time, absence } = useFeed(layer);
  return (
    <LayerRow
      layer={layer}
      time={time}
      missing={absence && t(`hazards.absence.${absence}`)}
      onOpen={onOpen ?? (() => peek(layer))}
    />
  );
}

export function GaugesRow({ layer }) {
  const { navigate } = useNavigation();
  return <FeedRow layer={layer} onOpen={() => navigate('Gauges')} />;
}

export function PlumeRow({ layer }) {
  const { t } = useText();
  const { openTool } = useToolActions();
  const [oldest] = usePlumeRuns();
  return (
    <LayerRow
      layer={layer}
      time={oldest && timeOfRun(oldest)}
      missing={t('plume.none')}
      onOpen={() => openTool('plume')}
    />
  );
}
