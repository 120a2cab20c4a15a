import isEmpty from 'lodash/isEmpty.js';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { bboxOf } from '../../../../../domain/geo.js';
import {
  Button,
  EmptyState,
  Notice,
  ProgressBar,
  Screen,
  space,
  useBusy,
  useDialogs,
  useLeaveGuard,
} from '../../../../components/index.js';
import { useAppearance } from '../../../../context/appearance.js';
import {
  useConnectionStore,
  useDevice,
  useRecords,
  useRecordStore,
  useText,
} from '../../../../context/stores.js';
import { previewLayer } from '../../../../services/lists/previewLayer.js';
import { createListImport } from '../../../../stores/lists/listImport.js';
import { MapPreview } from '../../../shared/map/MapPreview.js';
import { ColumnsCard } from './ColumnsCard.js';
import { EffectCard } from './EffectCard.js';
import { FileCard } from './FileCard.js';
import { Findings } from './Findings.js';
import { isUndecided, Namesakes } from './Namesakes.js';
import { OpenQuestion } from './OpenQuestion.js';
import { useCorrections } from './useCorrections.js';
import { WordCards } from './WordCards.js';

function Dots({ items }) {
  const { wide } = useAppearance();
  const shown = useMemo(
    () => ({ descriptions: [previewLayer(items)], bbox: bboxOf(items) }),
    [items],
  );
  return <MapPreview {...shown} padding={space.xl} style={wide ? styles.largeMap : styles.map} />;
}

function Preview({ collection, list }) {
  const { format } = useText();
  const corrections = useCorrections(list);
  const { result, error } = list;
  return (
    <>
      {error && <Notice tone="danger" message={format.error(error)} />}
      {result.plan.question && <OpenQuestion plan={result.plan} corrections={corrections} />}
      {list.effect.distant.length > 0 && <Namesakes list={list} />}
      {result.items.length > 0 && <Dots items={result.items} />}
      <Findings result={result} />
      {result.items.length > 0 && <EffectCard list={list} />}
      <FileCard list={list} corrections={corrections} />
      <ColumnsCard collection={collection} list={list} corrections={corrections} />
      <WordCards list={list} corrections={corrections} />
    </>
  );
}

export function ListImportScreen({ route: { params } }) {
  const { t, format } = useText();
  const device = useDevice();
  const records = useRecordStore();
  const connection = useConnectionStore();
  const dialogs = useDialogs();
  const [busy, whileBusy] = useBusy();
  const [store] = useState(() => createListImport({ device, records }, params));
  const list = { ...useStore(store), ...store.actions };
  const { collection, result, effect, error, progress, start } = list;
  const loaded = useRecords((state) => state.loaded.hydrants && state.loaded.objects);
  useEffect(() => (loaded ? start() : undefined), [loaded, start]);

  const leave = useLeaveGuard(!isEmpty({ ...list.choices, ...list.decisions }));

  async function commit() {
    if (!(await whileBusy(list.commit))) return;
    device.haptics.success();
    leave();
    dialogs.inform({
      title: t('lists.result', {
        imported: format.number(result.items.length),
        skipped: format.number(result.problems.length),
      }),
      message: t(connection.getState().online ? 'lists.sending' : 'lists.waiting'),
    });
  }

  const count = result?.items.length;
  const removed = effect?.removed.length;
  const footer = result && (
    <>
      {progress !== null && <ProgressBar value={progress} label={t('lists.reading')} />}
      {removed > 0 && (
        <Notice
          tone="danger"
          message={t(`lists.removing.${collection}`, {
            count: removed,
            number: format.number(removed),
          })}
        />
      )}
      <Button
        icon="checkmark"
        label={
          count
            ? t(`lists.import.${collection}`, { count, number: format.number(count) })
            : t('lists.nothing')
        }
        disabled={!count || effect.distant.some(isUndecided) || progress !== null || Boolean(error)}
        busy={busy}
        onPress={commit}
      />
    </>
  );
  return (
    <Screen
      title={t(`lists.title.${collection ?? 'any'}`)}
      subtitle={params.filename}
      footer={footer}
    >
      {result && <Preview collection={collection} list={list} />}
      {!result && error && (
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title={t('lists.unreadable')}
          message={format.error(error)}
        />
      )}
      {!result && !error && (
        <EmptyState busy title={t('lists.reading')}>
          <ProgressBar value={progress} label={t('lists.reading')} style={styles.progress} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 170 },
  largeMap: { height: 280 },
  progress: { width: 220 },
});
