import { useEffect } from 'react';
import { MAX_MAP_FILE_BYTES } from '../../../domain/routing/osm/mapFile.js';
import {
  Button,
  Caption,
  Card,
  EmptyState,
  Notice,
  ProgressBar,
  Screen,
  Text,
  useDialogs,
} from '../../components/index.js';
import {
  useDevice,
  useMapUpload,
  useMapUploadActions,
  useOnline,
  useText,
} from '../../context/stores.js';
import { AwaitingServer, OutdatedNotice } from '../shared/ServerState.js';
import { useServerData } from '../shared/useServerData.js';
import { ExtractCards } from './ExtractCards.js';

const ASK_AGAIN_MS = 1000;

const isBuilding = (data) => Boolean(data.load) && data.load.status !== 'failed';

function Working({ title, name, fraction, detail }) {
  return (
    <Card padded title={title}>
      <Text variant="strong">{name}</Text>
      <ProgressBar label={title} value={fraction} />
      <Caption>{detail}</Caption>
    </Card>
  );
}

function Load({ load: { status, filename, progress, problem }, extract }) {
  const { t, format } = useText();
  if (status === 'failed') {
    const reason = format.error({ code: problem });
    const message = [t('mapData.failed', { filename }), reason, extract && t('mapData.oldStays')];
    return <Notice tone="danger" message={message.filter(Boolean).join(' ')} />;
  }
  const detail = t(`mapData.${status}`, { percent: Math.round(progress * 100) });
  return (
    <Working title={t('mapData.building')} name={filename} fraction={progress} detail={detail} />
  );
}

export function MapDataScreen() {
  const { t, format } = useText();
  const { picker } = useDevice();
  const { attempt } = useDialogs();
  const { sending, refused } = useMapUpload();
  const { send, cancel } = useMapUploadActions();
  const online = useOnline();
  const server = useServerData('/admin/map-data', (state) => isBuilding(state) && ASK_AGAIN_MS);
  const { data, reload } = server;
  const isSending = Boolean(sending);
  const load = refused ? { ...refused, status: 'failed' } : data?.load;

  useEffect(() => {
    if (!isSending) reload();
  }, [isSending, reload]);

  async function upload() {
    const [picked] = await picker.pick({ multiple: false });
    if (picked) await send(picked);
  }

  const footer = sending ? (
    <Button variant="secondary" label={t('mapData.cancel')} onPress={cancel} />
  ) : (
    <Button
      icon="cloud-upload"
      label={t(data?.extract ? 'mapData.replace' : 'mapData.upload')}
      disabled={!online}
      onPress={() => attempt(upload)}
    />
  );
  return (
    <Screen title={t('mapData.title')} subtitle={t('mapData.subtitle')} footer={data && footer}>
      <OutdatedNotice {...server} />
      {!data && <AwaitingServer {...server} />}
      {sending && (
        <Working
          title={t('mapData.sending')}
          name={sending.name}
          fraction={sending.sentBytes / sending.sizeBytes}
          detail={t('mapData.sent', {
            sent: format.bytes(sending.sentBytes),
            size: format.bytes(sending.sizeBytes),
          })}
        />
      )}
      {load && !sending && <Load load={load} extract={data?.extract} />}
      {data?.extract && <ExtractCards extract={data.extract} />}
      {data && !data.extract && !isBuilding(data) && !sending && (
        <EmptyState
          icon="trail-sign"
          title={t('mapData.emptyTitle')}
          message={t('mapData.emptyMessage')}
        />
      )}
      {data && (
        <Card padded title={t('mapData.sourceTitle')}>
          <Text>{t('mapData.source', { limit: format.bytes(MAX_MAP_FILE_BYTES) })}</Text>
          <Caption>{t('mapData.credit')}</Caption>
        </Card>
      )}
    </Screen>
  );
}
