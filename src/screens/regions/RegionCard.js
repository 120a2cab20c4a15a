import compact from 'lodash/compact.js';
import { StyleSheet, View } from 'react-native';
import { MB } from '../../../domain/units.js';
import {
  Card,
  IconButton,
  layouts,
  Notice,
  ProgressBar,
  Row,
  space,
  Tag,
  target,
} from '../../components/index.js';
import { useDevice, useMapData, useOnline, useText } from '../../context/stores.js';
import { SyncTag } from '../shared/SyncTag.js';
import { RegionThumbnail } from './RegionThumbnail.js';
import { useRegionActions } from './useRegionActions.js';

const TAGS = {
  none: {},
  queued: { icon: 'hourglass' },
  waiting: { icon: 'cloud-offline', tone: 'warning' },
  paused: { icon: 'pause', tone: 'warning' },
  ready: { icon: 'checkmark-circle', tone: 'ready' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

const PAUSE = { words: 'pause', action: 'pause', icon: 'pause', variant: 'secondary' };
const BUTTONS = {
  none: { words: 'download', action: 'download', icon: 'download', variant: 'primary' },
  queued: PAUSE,
  downloading: PAUSE,
  paused: { words: 'resume', action: 'download', icon: 'play', variant: 'primary' },
  failed: { words: 'retry', action: 'download', icon: 'refresh', variant: 'primary' },
  ready: { words: 'options', action: 'options', icon: 'ellipsis-vertical', variant: 'bare' },
};

function describeProgress({ bytes, totalBytes, secondsLeft, night }, running, { t, format }) {
  const inMb = (value) => format.number(value / MB, totalBytes < 10 * MB ? 1 : 0);
  return [
    night && t('regions.nightMap'),
    t('regions.progress', { done: inMb(bytes), total: inMb(totalBytes) }),
    running && secondsLeft > 0 && t('regions.timeLeft', { time: format.duration(secondsLeft) }),
  ];
}

/** The line under a region's name: its progress, or its size and date, or its estimated size. */
function describeDownload({ status, held, progress, required, dataBytes }, estimatedBytes, text) {
  const { t, format } = text;
  if (progress && status !== 'ready') {
    return compact(describeProgress(progress, status === 'downloading', text)).join(' · ');
  }
  if (held) return `${format.bytes(held.bytes + dataBytes)} · ${format.date(held.downloadedAt)}`;
  return t(required ? 'regions.aboutRequired' : 'regions.about', {
    size: format.bytes(estimatedBytes + dataBytes),
  });
}

/** One region with its state and its next step. A tap on the card offers the other actions. */
export function RegionCard({ region, download }) {
  const text = useText();
  const { t, format } = text;
  const { mapPacks } = useDevice();
  const online = useOnline();
  const gap = useMapData(({ unavailable }) => unavailable[region.id]);
  const actions = useRegionActions(region, download);

  const { status, held, progress, problem } = download;
  const { name } = region;
  const { words, action, ...look } = BUTTONS[status];
  const tag = status === 'queued' && !online ? 'waiting' : status;

  return (
    <Card role="group" aria-label={name}>
      <Row
        leading={<RegionThumbnail region={region} />}
        title={name}
        wholeTitle
        subtitle={describeDownload(
          { ...download, required: region.required },
          mapPacks.estimate(region).likely,
          text,
        )}
        onPress={actions.options}
        action={
          <IconButton
            {...look}
            size={target.main}
            label={t(`regions.action.${words}`, { name })}
            onPress={actions[action]}
            style={status !== 'ready' && styles.button}
          />
        }
      >
        {status === 'downloading' ? (
          <ProgressBar
            label={t('regions.status.downloading')}
            value={progress?.fraction}
            style={styles.bar}
          />
        ) : (
          <View style={layouts.tags}>
            <Tag label={t(`regions.status.${tag}`)} {...TAGS[tag]} />
            {(region.syncState === 'local' || region.rejected) && <SyncTag record={region} />}
          </View>
        )}
      </Row>
      {problem && <Notice tone="danger" message={format.error(problem)} style={styles.notice} />}
      {['outside', 'partlyOutside'].includes(gap) && (
        <Notice message={t(`regions.${gap}`)} style={styles.notice} />
      )}
      {held && !problem && status !== 'ready' && (
        <Notice tone="muted" message={t('regions.changed')} style={styles.notice} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: space.xs, marginRight: space.sm },
  bar: { marginTop: space.sm },
  notice: { margin: space.gap, marginTop: 0 },
});
