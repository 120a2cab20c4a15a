import { StyleSheet } from 'react-native';
import { Button, EmptyState, ProgressBar } from '../../components/index.js';
import {
  useDocumentFileActions,
  useDocumentFiles,
  useOnline,
  useText,
} from '../../context/stores.js';

/** Stands in for a document whose file has not arrived, and says why. */
export function NotOnDevice({ document }) {
  const { t, format } = useText();
  const online = useOnline();
  const progress = useDocumentFiles((files) => files.progress[document.id]);
  const problem = useDocumentFiles((files) => files.failures.get(document.id));
  const { need } = useDocumentFileActions();

  if (!online) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title={t('info.state.missing')}
        message={t('viewer.arrivesOnline')}
      />
    );
  }
  if (problem && progress === undefined) {
    return (
      <EmptyState
        icon="warning"
        tone="warning"
        title={t('info.state.missing')}
        message={format.error(problem)}
      >
        <Button label={t('common.retry')} onPress={() => need(document)} />
      </EmptyState>
    );
  }
  const title = t('info.state.downloading');
  return (
    <EmptyState icon="cloud-download" title={title} message={format.bytes(document.sizeBytes)}>
      <ProgressBar label={title} value={progress} style={styles.progress} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ progress: { width: 220 } });
