import { useNavigation } from '@react-navigation/native';
import { SORT_ORDERS } from '../../../../domain/library/tree.js';
import { IconButton, useDialogs } from '../../../components/index.js';
import { useShelfActions, useShelfStore, useText } from '../../../context/stores.js';
import { useMenu } from './useMenu.js';

const SORT_ICONS = { title: 'text', newest: 'calendar', largest: 'pie-chart' };

/** The control at the right of the title. */
export function ListActions({ admin, editing, searching }) {
  const { t } = useText();
  const shelf = useShelfStore();
  const shelfActions = useShelfActions();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const showMenu = useMenu();

  async function sort() {
    const order = await dialogs.choose({
      title: t('info.action.sort'),
      value: shelf.getState().order,
      options: SORT_ORDERS.map((value) => ({
        value,
        icon: SORT_ICONS[value],
        label: t(`info.order.${value}`),
      })),
    });
    if (order) shelfActions.sortBy(order);
  }

  if (editing.selection) {
    return (
      !searching && (
        <IconButton icon="checkbox" label={t('info.selectAll')} onPress={editing.selectAll} />
      )
    );
  }
  if (!admin)
    return <IconButton icon="swap-vertical" label={t('info.action.sort')} onPress={sort} />;
  const actions = {
    importFolder: editing.importFolder,
    linkPlans: () => navigation.navigate('PlanLinks'),
    sort,
    select: () => editing.select([]),
    deleted: () => navigation.navigate('DeletedDocuments'),
  };
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('info.options')}
      onPress={() => showMenu(t('info.options'), actions)}
    />
  );
}
