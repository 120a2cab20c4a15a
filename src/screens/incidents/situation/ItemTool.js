import { useEffect } from 'react';
import { describeItem } from '../../../../domain/situation/describe.js';
import { collectionOf } from '../../../../domain/situation/shapes.js';
import { useDialogs } from '../../../components/index.js';
import {
  useDraftingActions,
  useDraftingStore,
  useHasRole,
  useRecordActions,
  useSituationActions,
  useText,
  useToolActions,
} from '../../../context/stores.js';
import { useMapGestures, useToolShown } from '../../shared/map/toolHooks.js';
import { ItemFacts } from './ItemFacts.js';
import { useSelectAt, useSelected, useSignKeptInView } from './useSelection.js';
import { Workbench } from './Workbench.js';

function ReadOnly({ onClose }) {
  const selected = useSelected();
  useMapGestures({ onPress: useSelectAt() });
  return selected && <ItemFacts item={selected} onClose={onClose} />;
}

/** An item that was pressed with no editing tool open. It closes when nothing is selected. */
export function ItemTool({ id }) {
  const text = useText();
  const { find } = useRecordActions();
  const situationActions = useSituationActions();
  const draftingActions = useDraftingActions();
  const draftingStore = useDraftingStore();
  const { closeTool } = useToolActions();
  const dialogs = useDialogs();
  const shown = useToolShown();
  useSignKeptInView(shown);

  // The undo button leaves with this tool, so a deletion offers its own.
  const offerUndo = (item) =>
    dialogs.toast(text.t('event.removed', { item: describeItem(item, text) }), () =>
      situationActions.change(find(collectionOf(item), item.id), { deleted: false }),
    );

  useEffect(() => {
    draftingActions.choose({ selectedId: id });
  }, [draftingActions, id]);
  useEffect(() => {
    if (!shown) return undefined;
    if (!draftingStore.getState().selectedId) return closeTool();
    return draftingStore.subscribe(({ selectedId }, before) => {
      if (before.selectedId && !selectedId) closeTool();
    });
  }, [draftingStore, shown, closeTool]);

  return useHasRole('commander') ? (
    <Workbench onRemoved={offerUndo} />
  ) : (
    <ReadOnly onClose={closeTool} />
  );
}
