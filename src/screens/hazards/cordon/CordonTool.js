import { useState } from 'react';
import { hazardWords, materialTitle } from '../../../../domain/hazmat/words.js';
import {
  Button,
  IconButton,
  layouts,
  Scroller,
  Sheet,
  useBackButton,
} from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import { useHasRole, useHazardViewActions, useText } from '../../../context/stores.js';
import { ConflictNotice } from '../../shared/ConflictNotice.js';
import { MapTop } from '../../shared/map/MapTop.js';
import { useCloseGuard, useToolShown } from '../../shared/map/toolHooks.js';
import { RecordNews } from '../../shared/RecordNews.js';
import { useHazardRecord } from '../useHazardRecord.js';
import { CordonLegend } from './CordonLegend.js';
import { CordonWindPage } from './CordonWindPage.js';
import { InsidePage } from './InsidePage.js';
import { MaterialSheet } from './MaterialSheet.js';
import { SpillPage } from './SpillPage.js';
import { useCordonForm } from './useCordonForm.js';
import { useCordons } from '../../shared/useCordons.js';

const PAGES = { wind: CordonWindPage, inside: InsidePage };

/** Anyone may look the distances up. Only a commander draws them into the incident. */
function CordonSheet({ start }) {
  const { id } = start;
  const text = useText();
  const { t } = text;
  const { wide } = useAppearance();
  const commands = useHasRole('commander');
  const form = useCordonForm(start);
  const { cordon } = form;
  const { save, remove } = useHazardRecord('cordons', id, 'cordon');
  const [page, setPage] = useState(null);
  const Page = PAGES[page] ?? SpillPage;
  const { close } = useCloseGuard(commands && form.dirty);
  useBackButton(useToolShown() && Boolean(page), () => setPage(null));

  return (
    <>
      {!wide && (
        <MapTop replace>
          <CordonLegend cordon={cordon} overMap />
        </MapTop>
      )}
      <Sheet
        title={page ? t(`cordon.page.${page}`) : materialTitle(cordon, text)}
        subtitle={!page && hazardWords(cordon, text)}
        scroll={false}
        onBack={page ? () => setPage(null) : undefined}
        onClose={close}
        actions={
          id &&
          commands &&
          !page && <IconButton icon="trash-outline" label={t('cordon.delete')} onPress={remove} />
        }
        footer={
          commands &&
          !page &&
          (!id || form.dirty) && (
            <Button
              label={t(id ? 'common.save' : 'cordon.draw')}
              onPress={() => save(form, cordon)}
            />
          )
        }
      >
        {wide && <CordonLegend cordon={cordon} />}
        <Scroller key={page} contentContainerStyle={layouts.stack}>
          <RecordNews news={form.news} />
          {id && <ConflictNotice about={id} />}
          <Page form={form} onOpen={setPage} />
        </Scroller>
      </Sheet>
    </>
  );
}

/** Opens the saved cordon `id`, or a new one at `place` for a material that was `found` or is asked for. */
export function CordonTool({ id, found, place }) {
  const { likelySource } = useHazardViewActions();
  // Whoever searches for the incident's own material gets its commander's figures.
  const saved = useCordons().find((one) => one.id === id || (one.un && one.un === found?.un));
  const [{ lat, lon }] = useState(() => place ?? likelySource());
  const spillOf = ({ un, material }) => ({ lat, lon, un, material });
  const [start, setStart] = useState(() => saved ?? (found && spillOf(found)));
  if (start) return <CordonSheet start={start} />;
  return <MaterialSheet onChoose={(chosen) => setStart(spillOf(chosen))} />;
}
