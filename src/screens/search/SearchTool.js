import { useCameraActions, useToolActions } from '../../context/stores.js';
import { SearchPanel } from './SearchPanel.js';

export function SearchTool() {
  const { closeTool, peek } = useToolActions();
  const { setFollowing } = useCameraActions();
  function show(place) {
    closeTool();
    setFollowing(false);
    peek('place', { place });
  }
  return <SearchPanel onChoose={show} onClose={closeTool} />;
}
