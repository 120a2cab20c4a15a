import { useDialogs } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';

const ICONS = {
  favourite: 'star-outline',
  unfavourite: 'star',
  showFolder: 'folder-open-outline',
  share: 'share-outline',
  rename: 'create-outline',
  move: 'return-down-forward-outline',
  replace: 'repeat-outline',
  versions: 'time-outline',
  review: 'calendar-outline',
  report: 'construct-outline',
  withdraw: 'arrow-undo-outline',
  select: 'checkbox-outline',
  remove: 'trash-outline',
  importFolder: 'folder-open-outline',
  linkPlans: 'link-outline',
  sort: 'swap-vertical',
  deleted: 'arrow-undo-outline',
};

/** Returns `openMenu(title, actions)`, which offers the actions that are set and runs the chosen one. */
export function useMenu() {
  const { t } = useText();
  const dialogs = useDialogs();
  return async (title, actions, message) => {
    const options = Object.keys(actions)
      .filter((value) => actions[value])
      .map((value) => ({
        value,
        icon: ICONS[value],
        label: t(`info.action.${value}`),
        danger: value === 'remove',
      }));
    actions[await dialogs.choose({ title, message, options })]?.();
  };
}
