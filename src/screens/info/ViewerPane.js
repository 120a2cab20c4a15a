import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, EmptyState, radius, space } from '../../components/index.js';
import { useAppearance } from '../../context/appearance.js';
import { useText } from '../../context/stores.js';
import { useOpenDocument } from '../shared/documents/useOpenDocument.js';
import { BesideViewer } from './BesideViewer.js';

function ViewerPane({ shown }) {
  const { t } = useText();
  return (
    <View style={styles.pane}>
      {shown ? (
        <BesideViewer {...shown} />
      ) : (
        <EmptyState
          icon="document-text"
          title={t('viewer.noneOpen')}
          message={t('viewer.chooseOne')}
        />
      )}
    </View>
  );
}

/** Where the screen is `split`, `open` shows a document in the `pane`, which goes beside the list. */
export function useViewerPane() {
  const { tablet: split } = useAppearance();
  const [{ shown, openings }, setPane] = useState({ shown: null, openings: 0 });
  const show = (next) => setPane((last) => ({ shown: next, openings: last.openings + 1 }));
  return {
    split,
    open: useOpenDocument(split ? show : null),
    shownId: split && shown?.documentId,
    pane: <ViewerPane key={openings} shown={shown} />,
  };
}

const styles = StyleSheet.create({
  pane: {
    flex: 1,
    marginBottom: space.md,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
});
