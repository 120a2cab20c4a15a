import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton, Sheet, space } from '../../components/index.js';
import { useText, useToolActions } from '../../context/stores.js';
import { BesideViewer } from './BesideViewer.js';

/** The document `{ documentId, page, query }` beside the live map of a tablet. */
export function PlanSheet({ documentId, page, query }) {
  const { t } = useText();
  const { closeTool } = useToolActions();
  const { height } = useWindowDimensions();
  const close = <IconButton icon="close" label={t('common.close')} onPress={() => closeTool()} />;
  return (
    <Sheet broad tall scroll={false}>
      <View style={[styles.plan, { height }]}>
        <BesideViewer documentId={documentId} page={page} query={query} actions={close} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  plan: { flexShrink: 1, marginHorizontal: -space.md, marginVertical: -space.sm },
});
