import { useEffect, useRef, useState } from 'react';
import { isLayer, typeOf } from '../../../domain/library/fileTypes.js';
import { versionsOf } from '../../../domain/library/versions.js';
import {
  Card,
  EmptyState,
  IconButton,
  layouts,
  Notice,
  ProgressBar,
  Row,
  Screen,
  Tag,
  useDialogs,
  useSave,
} from '../../components/index.js';
import { useLibraryActions, useOnline, useText } from '../../context/stores.js';
import { useCopy, useDocument } from '../shared/documents/useDocuments.js';
import { useShareDocument } from './useShareDocument.js';

function VersionRow({ document, version, progress, onOpen }) {
  const { t, format } = useText();
  const save = useSave();
  const dialogs = useDialogs();
  const { restoreVersion } = useLibraryActions();
  const date = format.dateTime(version.uploadedAt);
  const facts = [
    version.uploadedByName,
    typeOf(version.mime).toUpperCase(),
    format.bytes(version.sizeBytes),
  ];
  const chosen = version.fileId === document.fileId;

  const restore = () =>
    save(async () => {
      await restoreVersion(document.id, version);
      dialogs.toast(t('info.versions.restored', { date }));
    });
  return (
    <Row
      icon={chosen ? 'document-text' : 'time-outline'}
      title={date}
      subtitle={facts.filter(Boolean).join(' · ')}
      onPress={onOpen}
      action={
        !chosen && (
          <IconButton
            icon="arrow-undo"
            label={t('info.versions.restore', { date })}
            onPress={restore}
          />
        )
      }
    >
      {chosen && (
        <Tag
          tone={document.file ? 'ready' : 'warning'}
          label={t(document.file ? 'info.versions.inUse' : 'info.versions.waiting')}
          style={layouts.below}
        />
      )}
      {progress !== undefined && (
        <ProgressBar label={t('info.state.downloading')} value={progress} style={layouts.below} />
      )}
    </Row>
  );
}

function Versions({ document, versions, navigation }) {
  const { t } = useText();
  const share = useShareDocument();
  const dialogs = useDialogs();
  const online = useOnline();
  const copy = useCopy(document.id);
  const { fetchVersion } = useLibraryActions();
  const [progress, setProgress] = useState({});
  const fetching = useRef(null);
  useEffect(() => () => fetching.current?.abort(), []);

  /** Resolves to null if the user has left, or has tapped another version. */
  async function pathOf(version) {
    fetching.current?.abort();
    setProgress({});
    if (version.fileId === copy?.fileId) return copy.path;
    const { signal } = (fetching.current = new AbortController());
    const onProgress = (bytes) => setProgress({ [version.fileId]: bytes / version.sizeBytes });
    onProgress(0);
    try {
      return await fetchVersion(document.id, version, { signal, onProgress });
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      if (!signal.aborted) setProgress({});
    }
  }

  async function open(version) {
    const about = { mime: version.mime, title: document.title };
    if (isLayer(version.mime) && !share) return dialogs.toast(t('viewer.sharingOff'));
    const path = await pathOf(version);
    // The map draws only what is in use, so an earlier layer goes to another app.
    if (path && isLayer(version.mime)) await share(document.title, { path, ...about });
    else if (path) navigation.navigate('Viewer', { file: { path, ...about }, ofLibrary: true });
  }

  return (
    <>
      {!online && versions.length > 1 && (
        <Notice icon="cloud-offline" message={t('info.versions.offline')} />
      )}
      <Card title={t('info.order.newest')}>
        {versions.map((version) => (
          <VersionRow
            key={version.fileId}
            document={document}
            version={version}
            progress={progress[version.fileId]}
            onOpen={() => dialogs.attempt(() => open(version))}
          />
        ))}
      </Card>
    </>
  );
}

/** Every file that the document `{ documentId }` has had, to open or to put back in use. */
export function VersionsScreen({ navigation, route: { params } }) {
  const { t } = useText();
  const document = useDocument(params.documentId);
  const versions = document ? versionsOf(document) : [];
  return (
    <Screen title={t('info.action.versions')} subtitle={document?.title}>
      {document?.provenFileId && <Notice message={t('viewer.unproven')} />}
      {versions.length > 0 ? (
        <Versions document={document} versions={versions} navigation={navigation} />
      ) : (
        <EmptyState
          icon="time-outline"
          title={t(document ? 'info.versions.none' : 'viewer.gone')}
        />
      )}
    </Screen>
  );
}
