import { useEffect, useEffectEvent } from 'react';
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

/** Moves the map when the selected sign's own sheet has come to lie over it. */
export function useSignKeptInView(shown) {
  const { pointOf, moveTo } = useServices().map.getState();
  const selected = useSelected();
  const cover = useAppStore('map', (map) => map.cover);
  const size = useAppStore('map', (map) => map.size);
  const reveal = useEffectEvent(() => {
    if (!shown || !selected?.symbolCode) return;
    const { x, y } = pointOf(selected);
    if (x < cover.left || y > size.height - cover.bottom) moveTo({ center: selected });
  });
  useEffect(() => reveal(), [cover]);
}

/** Gives the function that selects the item under a tap on the map, or nothing if there is none. */
export function useSelectAt() {
  const { map, situation, sketch } = useServices();
  return (at) => {
    const item = itemAt(situation.getState().items, map.getState().view(), at);
    sketch.getState().choose({ selectedId: item?.id ?? null });
  };
}
