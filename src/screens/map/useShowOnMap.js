import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../context/services.js';

/** Returns to the map from any screen, and opens the named tool there. */
export function useShowOnMap() {
  const navigation = useNavigation();
  const { map } = useServices();
  return useCallback(
    (toolName, params) => {
      if (toolName) map.getState().openTool(toolName, params);
      navigation.dispatch(StackActions.popTo('Map'));
    },
    [map, navigation],
  );
}
