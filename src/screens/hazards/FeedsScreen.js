import { useState } from 'react';
import {
  Button,
  Caption,
  Card,
  Row,
  Screen,
  Tag,
  Text,
  useBusy,
  useNow,
} from '../../components/index.js';
import { useApi, useHazardViewActions, useMapParts, useText } from '../../context/stores.js';
import { roughly } from '../../stores/hazards/view.js';
import { AwaitingServer, OutdatedNotice } from '../shared/ServerState.js';
import { useServerData } from '../shared/useServerData.js';
import { DataAge } from './DataAge.js';

const ASK_AGAIN_MS = 3000;
const TAGS = {
  ok: { tone: 'ready', icon: 'checkmark-circle' },
  pending: { tone: 'muted', icon: 'hourglass' },
  failing: { tone: 'danger', icon: 'alert-circle' },
  no_source: { tone: 'muted' },
};

function SourceRow({ feed: { name, status, host, fetchedAt, problem } }) {
  const { layers } = useMapParts();
  const { t, format } = useText();
  const now = useNow();
  return (
    <Row icon={layers[name]?.icon} title={t(`hazards.layer.${name}`)} subtitle={host}>
      {host && (
        <Caption>
          {fetchedAt
            ? t('feeds.fetched', { age: format.age(fetchedAt, now) })
            : t('feeds.neverFetched')}
        </Caption>
      )}
      {problem && (
        <Text variant="caption" tone="danger">
          {t(`feeds.problem.${problem}`)}
        </Text>
      )}
      <Tag {...TAGS[status]} label={t(`feeds.status.${status}`)} />
    </Row>
  );
}

function Feeds({ feeds, stations }) {
  const { layers } = useMapParts();
  const { t } = useText();
  return (
    <>
      <Card title={t('feeds.sources')}>
        {feeds.map((feed) => (
          <SourceRow key={feed.name} feed={feed} />
        ))}
      </Card>
      <Caption>{t('feeds.operator')}</Caption>
      <Card title={t('feeds.stations')}>
        {stations.map(({ kind, id, name, measuredAt }) => (
          <Row key={kind + id} icon={layers[kind]?.icon} title={name}>
            <DataAge layer={kind} time={measuredAt} />
          </Row>
        ))}
        {!stations.length && (
          <Row icon="key" title={t('feeds.noStations')} subtitle={t('feeds.stationsHint')} />
        )}
      </Card>
    </>
  );
}

export function FeedsScreen() {
  const { t } = useText();
  const api = useApi();
  const { currentSite } = useHazardViewActions();
  const [site] = useState(() => roughly(currentSite()));
  const [checking, whileChecking] = useBusy();
  const server = useServerData(
    `/admin/feeds?lat=${site.lat}&lon=${site.lon}`,
    ({ feeds }) => feeds.some(({ status }) => status === 'pending') && ASK_AGAIN_MS,
  );
  const { data, reload } = server;

  async function check() {
    await whileChecking(() => api.post('/admin/feeds/check', undefined, { query: site }));
    reload();
  }

  return (
    <Screen
      title={t('feeds.title')}
      footer={
        data && <Button icon="refresh" label={t('feeds.check')} busy={checking} onPress={check} />
      }
    >
      {data ? (
        <>
          <OutdatedNotice {...server} />
          <Feeds {...data} />
        </>
      ) : (
        <AwaitingServer {...server} />
      )}
    </Screen>
  );
}
