import { StyleSheet, View } from 'react-native';
import { colors, EmptyState, radius, space } from '../../components/index.js';
import { useText } from '../../context/stores.js';
import { BesideViewer } from './BesideViewer.js';

/** The viewer beside the list of a wide screen. */
export function ViewerPane({ shown }) {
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
