import { useAppStore, useServices } from '../../../context/services.js';
import { itemAt } from '../../../services/incidents/itemAt.js';

/** The selected drawing or symbol, or null. */
export function useSelected() {
  const selectedId = useAppStore('sketch', (sketch) => sketch.selectedId);
  return useAppStore(
    'situation',
    ({ items }) => (selectedId && items.find(({ id }) => id === selectedId)) ?? null,
  );
}

/** Gives the function that selects the item under a tap on the map, or nothing if there is none. */
export function useSelectAt() {
  const { map, situation, sketch } = useServices();
  return (at) => {
    const item = itemAt(situation.getState().items, map.getState().view(), at);
    sketch.getState().choose({ selectedId: item?.id ?? null });
  };
}
