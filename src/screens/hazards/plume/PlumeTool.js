import findKey from 'lodash/findKey.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  IconButton,
  layouts,
  Scroller,
  Sheet,
  space,
  target,
} from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import { useHazardViewActions, useText } from '../../../context/stores.js';
import { LIMIT_FIELDS } from '../../../services/hazards/plumeForm.js';
import { ConflictNotice } from '../../shared/ConflictNotice.js';
import { MapTop } from '../../shared/map/MapTop.js';
import { useCloseGuard } from '../../shared/map/toolHooks.js';
import { RecordNews } from '../../shared/RecordNews.js';
import { usePlumeRuns } from '../usePlumeRuns.js';
import { ClassPage } from './ClassPage.js';
import { LimitsPage } from './LimitsPage.js';
import { ObjectsPage } from './ObjectsPage.js';
import { PageTabs } from './PageTabs.js';
import { PlumeLegend } from './PlumeLegend.js';
import { SourcePage } from './SourcePage.js';
import { usePlumeActions } from './usePlumeActions.js';
import { usePlumeForm } from './usePlumeForm.js';
import { useShownRun } from './useShownRun.js';
import { WindPage } from './WindPage.js';

const PAGES = {
  source: { Page: SourcePage, fields: ['rateGs'] },
  wind: { Page: WindPage, fields: ['windSpeed', 'windFrom', 'windToward'] },
  class: { Page: ClassPage, fields: [] },
  limits: { Page: LimitsPage, fields: LIMIT_FIELDS },
  objects: { Page: ObjectsPage, fields: [] },
};

/** A phone shows one page at a time, so that the plume stays in view. A side panel shows all. */
function PlumeSheet({ start }) {
  const { t } = useText();
  const { wide } = useAppearance();
  const form = usePlumeForm(start);
  const { save, chooseMore } = usePlumeActions(start, form);
  const [page, setPage] = useState(form.run && !form.windIsStale ? 'source' : 'wind');
  useShownRun(start.id, form);

  const isWrong = ({ fields }) => fields.some((name) => form.errors[name]);
  const { close } = useCloseGuard(Boolean(save) && form.dirty);

  const shownPages = Object.entries(PAGES).filter(([name]) => wide || name === page);
  return (
    <>
      {!wide && (
        <MapTop replace>
          <PlumeLegend run={form.run} overMap />
        </MapTop>
      )}
      <Sheet
        title={t('hazards.layer.plume')}
        subtitle={wide && t('plume.estimate')}
        scroll={false}
        onClose={close}
        actions={
          <>
            {chooseMore && (
              <IconButton icon="ellipsis-vertical" label={t('plume.runs')} onPress={chooseMore} />
            )}
            {save && (
              <Button
                label={t('common.save')}
                style={styles.save}
                onPress={() => (form.run ? save() : setPage(findKey(PAGES, isWrong) ?? page))}
              />
            )}
          </>
        }
      >
        {!wide && (
          <PageTabs
            form={form}
            page={page}
            wrong={Object.keys(PAGES).filter((name) => isWrong(PAGES[name]))}
            onChange={setPage}
          />
        )}
        <Scroller key={page} contentContainerStyle={layouts.stack}>
          <RecordNews news={form.news} />
          {start.id && <ConflictNotice about={start.id} />}
          {wide && <PlumeLegend run={form.run} />}
          {shownPages.map(([name, { Page }]) => (
            <View key={name} style={[styles.page, !wide && styles.even]}>
              <Page form={form} />
            </View>
          ))}
        </Scroller>
      </Sheet>
    </>
  );
}

/** Opens a new run at `place`, or the saved run `id`, or else the incident's newest run. */
export function PlumeTool({ place, id }) {
  const { likelySource } = useHazardViewActions();
  const runs = usePlumeRuns();
  const [start] = useState(() => {
    const saved = place ? null : (runs.find((run) => run.id === id) ?? runs.at(-1));
    const { lat, lon } = place ?? likelySource();
    return saved ?? { lat, lon };
  });
  return <PlumeSheet start={start} />;
}

const styles = StyleSheet.create({
  save: { minHeight: target.least, paddingHorizontal: space.gap },
  page: { gap: space.sm },
  // Every page of the form fits this height, so the map holds still between them.
  even: { minHeight: 140 },
});
