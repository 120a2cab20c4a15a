import { CommonActions, useNavigation } from '@react-navigation/native';
import { useToolStore } from '../../../context/stores.js';
import { useShowOnMap } from '../../shared/map/useShowOnMap.js';

const LIST = 'AdminPlaces';

/** Calls `onEnd` when the editor closes that was opened with `params`, or from their place's sheet. */
function afterEdit(tools, params, onEnd) {
  const isOurs = (tool) =>
    tool?.params === params ||
    (tool?.name === 'editPlace' && Boolean(params.place) && tool.params.id === params.place.id);
  const stop = tools.subscribe(({ tool }, before) => {
    if (tool === before.tool || isOurs(tool)) return;
    stop();
    if (!tool && before.tool.name === 'editPlace' && isOurs(before.tool)) onEnd();
  });
}

/** As `useShowOnMap`, but an edit that follows ends in the list again, as `listParams` describe it. */
export function useVisitMap(listParams) {
  const navigation = useNavigation();
  const tools = useToolStore();
  const showOnMap = useShowOnMap();
  return (toolName, params) => {
    const between = navigation
      .getState()
      .routes.filter(({ name }) => name !== 'Map' && name !== LIST);
    const over = [...between, { name: LIST, params: listParams }];
    const backToList = (state) =>
      CommonActions.reset({
        index: over.length,
        routes: [
          state.routes[0],
          ...over.map((route) => ({ name: route.name, params: route.params })),
        ],
      });
    afterEdit(tools, params, () => navigation.dispatch(backToList));
    showOnMap(toolName, params);
  };
}
