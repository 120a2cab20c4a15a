import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, EmptyState, IconButton, radius, space } from '../../components/index.js';
import { useText } from '../../context/stores.js';
import { DocumentViewer } from './viewer/DocumentViewer.js';

/** The viewer beside the list of a wide screen. */
export function ViewerPane({ shown }) {
  const { t } = useText();
  const navigation = useNavigation();
  const expand = () => navigation.navigate('Viewer', { ...shown, page: undefined });
  return (
    <View style={styles.pane}>
      {shown ? (
        <DocumentViewer
          {...shown}
          actions={<IconButton icon="expand" label={t('viewer.fullScreen')} onPress={expand} />}
        />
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
