import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { isLayer } from '../../../../domain/library/fileTypes.js';
import { useShelfActions, useToolActions } from '../../../context/stores.js';
import { useShowOnMap } from '../map/useShowOnMap.js';

/**
 * Returns `open(document, { page, query })`. A layer opens on the map, and anything else in the
 * Viewer or, where there is one, through `showBeside`.
 */
export function useOpenDocument(showBeside) {
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const toolActions = useToolActions();
  const shelfActions = useShelfActions();
  return useCallback(
    ({ id, mime }, where) => {
      Keyboard.dismiss();
      const params = { documentId: id, ...where };
      if (isLayer(mime)) {
        shelfActions.noteOpened({ id });
        // Over the open tool, so that a running navigation goes on.
        toolActions.peek('documentLayer', { id });
        showOnMap();
      } else if (showBeside) showBeside(params);
      else navigation.navigate('Viewer', params);
    },
    [toolActions, navigation, shelfActions, showBeside, showOnMap],
  );
}
