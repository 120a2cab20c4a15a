import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { MIME } from '../../../domain/library/fileTypes.js';
import { useServices } from '../../context/services.js';
import { useShowOnMap } from '../map/useShowOnMap.js';

/**
 * Returns `open(document, { page, query })`. A layer opens on the map, and anything else in the
 * Viewer or, where there is one, through `showBeside`.
 */
export function useOpenDocument(showBeside) {
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const { map, shelf } = useServices();
  return useCallback(
    ({ id, mime }, where) => {
      Keyboard.dismiss();
      const params = { documentId: id, ...where };
      if (mime === MIME.geojson) {
        shelf.getState().noteOpened({ id });
        // Over the open tool, so that a running navigation goes on.
        map.getState().peek('documentLayer', { id });
        showOnMap();
      } else if (showBeside) showBeside(params);
      else navigation.navigate('Viewer', params);
    },
    [map, navigation, shelf, showBeside, showOnMap],
  );
}
