import { useServices } from '../../context/services.js';
import { SearchPanel } from './SearchPanel.js';

export function SearchTool() {
  const { closeTool, peek, setFollowing } = useServices().map.getState();
  function show(place) {
    closeTool();
    setFollowing(false);
    peek('place', { place });
  }
  return <SearchPanel onChoose={show} onClose={closeTool} />;
}
