import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitsOnDevice, zoomThatFits } from '../../../../domain/regions/tilePacks.js';
import {
  Button,
  ButtonRow,
  layouts,
  Notice,
  Screen,
  Scroller,
  space,
  useBackButton,
  widths,
} from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import { useText } from '../../../context/stores.js';
import { RecordNews } from '../../shared/RecordNews.js';
import { DrawOutline } from './DrawOutline.js';
import { FramingMap } from './FramingMap.js';
import { OutlineMap } from './OutlineMap.js';
import { PickBoundary } from './PickBoundary.js';
import { PickFromLayer } from './PickFromLayer.js';
import { useBudgetLine } from './RegionBudget.js';
import { RegionFields } from './RegionFields.js';
import { ShapeTiles } from './ShapeTiles.js';
import { useMoreBelow } from './useMoreBelow.js';
import { useRegionForm } from './useRegionForm.js';

const PICKERS = { name: PickBoundary, draw: DrawOutline, layer: PickFromLayer };

/** Says why an area cannot be saved, and offers the zoom at which it would fit. */
function LimitNotice({ area, companions, onZoom }) {
  const { t } = useText();
  const zoom = zoomThatFits(area, companions);
  return (
    <Notice
      tone="danger"
      message={t(
        fitsOnDevice([area]) ? 'regions.editor.tooLargeTogether' : 'regions.editor.tooLarge',
      )}
    >
      {zoom !== null && (
        <Button label={t('regions.editor.useZoom', { zoom })} onPress={() => onZoom(zoom)} />
      )}
    </Notice>
  );
}

function Panel({ form, onShape, style }) {
  const { t } = useText();
  const { scroller, button } = useMoreBelow();
  const budget = { area: form.area, companions: form.companions, onZoom: form.setZoom };
  return (
    <View style={style}>
      <Scroller {...scroller} contentContainerStyle={layouts.stack}>
        <RecordNews news={form.news} />
        <ShapeTiles chosen={form.way} onChoose={onShape} />
        <RegionFields control={form.control} {...budget} />
        {form.seen && (
          <Button
            variant="secondary"
            icon="trash"
            label={t('regions.editor.delete')}
            onPress={form.remove}
          />
        )}
      </Scroller>
      {form.fits ? (
        <ButtonRow>
          {button && <Button repeats variant="secondary" {...button} />}
          <Button
            icon="checkmark"
            label={t('common.save')}
            busy={form.saving}
            onPress={form.save}
          />
        </ButtonRow>
      ) : (
        <LimitNotice {...budget} />
      )}
    </View>
  );
}

export function RegionEditorScreen({ route }) {
  const { t } = useText();
  const { wide } = useAppearance();
  const id = route.params?.id;
  const [picking, setPicking] = useState(null);
  const form = useRegionForm(id, { drawing: picking === 'draw' });
  const { area, others, fits } = form;
  const budget = useBudgetLine(area);
  const toForm = () => setPicking(null);
  useBackButton(Boolean(picking), toForm);

  if (picking) {
    const Picker = PICKERS[picking];
    const take = async (picked) => (await form.setOutline(picking, picked)) && toForm();
    return <Picker area={area} others={others} onPick={take} onBack={toForm} />;
  }
  return (
    <Screen
      full
      scroll={false}
      title={t(id ? 'regions.menu.edit' : 'regions.editor.new')}
      subtitle={area.outline ? budget : `${t('regions.editor.hint')}\n${budget}`}
    >
      <View style={[layouts.pane, wide && styles.sideBySide]}>
        <View style={styles.map}>
          {area.outline ? (
            <OutlineMap area={area} others={others} />
          ) : (
            <FramingMap
              key={String(form.seen?.bbox)}
              bbox={area.bbox}
              others={others}
              tooLarge={!fits}
              onChange={form.setBbox}
              style={layouts.fill}
            />
          )}
        </View>
        <Panel
          form={form}
          onShape={(way) => (way === 'frame' ? form.dropOutline() : setPicking(way))}
          style={wide ? styles.panel : styles.below}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row-reverse', gap: space.md },
  map: { flex: 2 },
  below: { flex: 3, gap: space.sm },
  panel: { width: widths.panel, maxWidth: '46%', gap: space.sm },
});
