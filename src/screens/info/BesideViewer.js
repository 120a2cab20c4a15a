import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '../../components/index.js';
import { useText } from '../../context/stores.js';
import { DocumentViewer } from './viewer/DocumentViewer.js';

/** A document beside the list or the map. After the full screen, it opens at the page reached there. */
export function BesideViewer({ page, actions, ...shown }) {
  const { t } = useText();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const [expanded, setExpanded] = useState(false);
  function expand() {
    setExpanded(true);
    navigation.navigate('Viewer', shown);
  }
  if (expanded && !focused) return null;
  return (
    <DocumentViewer
      {...shown}
      page={expanded ? undefined : page}
      actions={
        <>
          <IconButton icon="expand" label={t('viewer.fullScreen')} onPress={expand} />
          {actions}
        </>
      }
    />
  );
}
