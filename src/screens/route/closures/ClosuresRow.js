import { IconButton } from '../../../components/index.js';
import { useText, useToolActions } from '../../../context/stores.js';
import { LayerSwitch } from '../../shared/map/LayerSwitch.js';
import { useSyncAge } from '../../shared/map/useSyncAge.js';
import { useClosures } from './useClosures.js';

export function ClosuresRow({ layer }) {
  const { t } = useText();
  const { peek } = useToolActions();
  const count = useClosures().length;
  const age = useSyncAge();
  return (
    <LayerSwitch
      layer={layer}
      title={t('closure.title')}
      subtitle={`${t('closure.inForce', { count })} · ${age}`}
      action={
        <IconButton
          icon="chevron-forward"
          label={t('closure.open')}
          onPress={() => peek('closures')}
        />
      }
    />
  );
}
