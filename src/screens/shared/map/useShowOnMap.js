import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useToolActions } from '../../../context/stores.js';

/** Returns to the map from any screen, and opens the named tool there. */
export function useShowOnMap() {
  const navigation = useNavigation();
  const toolActions = useToolActions();
  return useCallback(
    (toolName, params) => {
      if (toolName) toolActions.openTool(toolName, params);
      navigation.dispatch(StackActions.popTo('Map'));
    },
    [toolActions, navigation],
  );
}
