import { useState } from 'react';

const keyOf = (entry) => entry.id ?? `/${entry.path}`;

/** The folders and documents that are ticked. `selection` is null while nobody is selecting. */
export function useSelection(folder) {
  const [selection, setSelection] = useState(null);
  const select = (entries) => setSelection(new Map(entries.map((entry) => [keyOf(entry), entry])));
  const isSelected = (entry) => selection.has(keyOf(entry));
  return {
    selection,
    select,
    isSelected,
    endSelection: () => setSelection(null),
    selectAll() {
      const all = [...folder.folders, ...folder.documents];
      select(all.every(isSelected) ? [] : all);
    },
    toggle(entry) {
      const next = new Map(selection);
      if (!next.delete(keyOf(entry))) next.set(keyOf(entry), entry);
      setSelection(next);
    },
  };
}
