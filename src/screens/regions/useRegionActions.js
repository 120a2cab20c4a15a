import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact.js';
import { useDialogs } from '../../components/index.js';
import {
  useCameraActions,
  useHasRole,
  useRegionDownloadActions,
  useText,
} from '../../context/stores.js';
import { useShowOnMap } from '../shared/map/useShowOnMap.js';

/** What a person can do with one region of the list. */
export function useRegionActions({ id, name, bbox }, { status, held }) {
  const { t } = useText();
  const regionDownloadActions = useRegionDownloadActions();
  const cameraActions = useCameraActions();
  const [dialogs, navigation, showOnMap] = [useDialogs(), useNavigation(), useShowOnMap()];
  const admin = useHasRole('admin');

  const actions = {
    download: () => dialogs.attempt(() => regionDownloadActions.download(id)),
    pause: () => regionDownloadActions.pause(id),
    cancel: () => regionDownloadActions.remove(id),
    edit: () => navigation.navigate('RegionEditor', { id }),
    show() {
      showOnMap();
      cameraActions.fit(bbox);
    },
    async remove() {
      const sure = await dialogs.confirm({
        title: t('regions.removeTitle', { name }),
        message: t('regions.removeMessage'),
        confirmLabel: t('common.delete'),
      });
      if (sure) regionDownloadActions.remove(id);
    },
    async options() {
      const options = compact([
        { value: 'show', icon: 'map' },
        admin && { value: 'edit', icon: 'create' },
        !held && status !== 'none' && { value: 'cancel', icon: 'close-circle', danger: true },
        held && { value: 'remove', icon: 'trash', danger: true },
      ]).map((option) => ({ ...option, label: t(`regions.menu.${option.value}`) }));
      const chosen = await dialogs.choose({ title: name, options });
      if (chosen) actions[chosen]();
    },
  };
  return actions;
}
