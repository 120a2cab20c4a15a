import { useState } from 'react';
import {
  EmptyState,
  IconButton,
  layouts,
  Row,
  RowList,
  Screen,
  Tag,
  useDialogs,
} from '../../components/index.js';
import { useDevice, useLog, useText } from '../../context/stores.js';
import { shareLog } from '../../services/log.js';
import { eventOf } from '../../services/logEvents.js';

export function LogScreen() {
  const { t, format } = useText();
  const dialogs = useDialogs();
  const log = useLog();
  const device = useDevice();
  const [lines, setLines] = useState(log.lines);
  const title = t('settings.log.title');

  async function clear() {
    const question = {
      title: t('settings.log.clearQuestion'),
      confirmLabel: t('common.clear'),
    };
    if (!(await dialogs.confirm(question))) return;
    log.clear();
    setLines([]);
  }

  const actions = lines.length > 0 && (
    <>
      <IconButton
        icon="share-outline"
        label={t('settings.log.share')}
        onPress={() => dialogs.attempt(() => shareLog(device, lines, title))}
      />
      <IconButton icon="trash-outline" label={t('settings.log.clear')} onPress={clear} />
    </>
  );
  return (
    <Screen scroll={false} title={title} subtitle={t('settings.log.stays')} actions={actions}>
      {lines.length ? (
        <RowList
          data={lines}
          contentContainerStyle={layouts.listEnd}
          renderRow={(item) => (
            <Row
              icon={item.level === 'error' ? 'warning-outline' : 'information-circle-outline'}
              iconTone={item.level === 'error' ? 'warning' : 'muted'}
              title={format.dateTime(item.at)}
              subtitle={t(`settings.log.event.${eventOf(item)}`)}
              trailing={item.times > 1 && <Tag label={`${format.number(item.times)} ×`} />}
            />
          )}
        />
      ) : (
        <EmptyState
          icon="receipt-outline"
          title={t('settings.log.empty')}
          message={t('settings.log.emptyHint')}
        />
      )}
    </Screen>
  );
}
