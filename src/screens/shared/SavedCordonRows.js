import { useToolActions } from '../../context/stores.js';
import { MaterialRow } from './MaterialRow.js';
import { useCordons } from './useCordons.js';

/** The active incident's hazardous materials. A tap opens one's zones. */
export function SavedCordonRows() {
  const { openTool } = useToolActions();
  return useCordons().map((cordon) => (
    <MaterialRow
      key={cordon.id}
      found={cordon}
      onPress={() => openTool('cordon', { id: cordon.id })}
    />
  ));
}
