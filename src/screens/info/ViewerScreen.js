import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton, layouts, useDialogs } from '../../components/index.js';
import { useDevice, useText } from '../../context/stores.js';
import { DocumentViewer } from './viewer/DocumentViewer.js';
import { FileViewer } from './viewer/FileViewer.js';
import { ShareDocumentButton } from './viewer/ShareDocumentButton.js';

function ShareButton({ file: { path, mime, title } }) {
  const { t } = useText();
  const { sharing } = useDevice();
  const { attempt } = useDialogs();
  const share = () => attempt(() => sharing.share(path, { mime, title }));
  return <IconButton icon="share-outline" label={t('viewer.share')} onPress={share} />;
}

/**
 * Shows `{ documentId, page, query }` of the library, or any `{ file: { path, title, mime } }`.
 * A file `ofLibrary`, such as an earlier version, is shared only where documents may be.
 * The keyboard may cover the page: its field is at the top, and iOS would reload a resized PDF.
 */
export function ViewerScreen({ navigation, route: { params } }) {
  const { file, ofLibrary } = params;
  const onBack = navigation.goBack;
  return (
    <SafeAreaView style={layouts.screen}>
      {file ? (
        <FileViewer
          key={file.path}
          {...file}
          onBack={onBack}
          actions={
            ofLibrary ? (
              <ShareDocumentButton title={file.title} file={file} />
            ) : (
              <ShareButton file={file} />
            )
          }
        />
      ) : (
        <DocumentViewer key={[params.page, params.query]} {...params} onBack={onBack} />
      )}
    </SafeAreaView>
  );
}
