import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { isLayer } from '../../../../domain/library/fileTypes.js';
import { useAppearance } from '../../../context/appearance.js';
import { useShelfActions, useToolActions } from '../../../context/stores.js';
import { useShowOnMap } from '../map/useShowOnMap.js';

/**
 * Returns `open(document, { page, query })`. A layer opens on the map, and anything else through
 * `showBeside` where there is one, beside the map of a tablet, or in the Viewer.
 */
export function useOpenDocument(showBeside) {
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const toolActions = useToolActions();
  const shelfActions = useShelfActions();
  const { tablet } = useAppearance();
  const besideMap = useRoute().name === 'Map' && tablet;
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
      else if (besideMap) toolActions.peek('plan', params);
      else navigation.navigate('Viewer', params);
    },
    [toolActions, navigation, shelfActions, showBeside, besideMap, showOnMap],
  );
}
