import { useEffect, useEffectEvent } from 'react';
import {
  useCamera,
  useCameraActions,
  useDrafting,
  useDraftingActions,
  useSituation,
  useSituationStore,
} from '../../../context/stores.js';
import { itemAt } from '../../../services/incidents/itemAt.js';

/** The selected drawing or symbol, or null. */
export function useSelected() {
  const selectedId = useDrafting((state) => state.selectedId);
  return useSituation(
    ({ items }) => (selectedId && items.find(({ id }) => id === selectedId)) ?? null,
  );
}

/** Moves the map when the selected sign's own sheet has come to lie over it. */
export function useSignKeptInView(shown) {
  const { pointOf, moveTo } = useCameraActions();
  const selected = useSelected();
  const cover = useCamera((map) => map.cover);
  const size = useCamera((map) => map.size);
  const reveal = useEffectEvent(() => {
    if (!shown || !selected?.symbolCode) return;
    const { x, y } = pointOf(selected);
    if (x < cover.left || y > size.height - cover.bottom) moveTo({ center: selected });
  });
  useEffect(() => reveal(), [cover]);
}

/** Gives the function that selects the item under a tap on the map, or nothing if there is none. */
export function useSelectAt() {
  const cameraActions = useCameraActions();
  const situation = useSituationStore();
  const draftingActions = useDraftingActions();
  return (at) => {
    const item = itemAt(situation.getState().items, cameraActions.view(), at);
    draftingActions.choose({ selectedId: item?.id ?? null });
  };
}
