import { StyleSheet, View } from 'react-native';
import { fitsOnDevice, zoomThatFits } from '../../../../domain/regions/tilePacks.js';
import {
  Button,
  layouts,
  Notice,
  Screen,
  Scroller,
  space,
  widths,
} from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import { useText } from '../../../context/stores.js';
import { RecordNews } from '../../shared/RecordNews.js';
import { FramingMap } from './FramingMap.js';
import { RegionFields } from './RegionFields.js';
import { useRegionForm } from './useRegionForm.js';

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

export function RegionEditorScreen({ route }) {
  const { t } = useText();
  const { wide } = useAppearance();
  const id = route.params?.id;
  const { control, area, others, companions, fits, ...form } = useRegionForm(id);
  const budget = { area, companions, onZoom: form.setZoom };

  return (
    <Screen
      full
      scroll={false}
      title={t(id ? 'regions.menu.edit' : 'regions.editor.new')}
      subtitle={t('regions.editor.hint')}
    >
      <View style={[layouts.pane, wide && styles.sideBySide]}>
        <FramingMap
          key={String(form.seen?.bbox)}
          bbox={area.bbox}
          others={others}
          tooLarge={!fits}
          onChange={form.setBbox}
          style={styles.map}
        />
        <View style={wide ? styles.panel : styles.below}>
          <Scroller contentContainerStyle={layouts.stack}>
            <RecordNews news={form.news} />
            <RegionFields control={control} {...budget} />
            {id && (
              <Button
                variant="secondary"
                icon="trash"
                label={t('regions.editor.delete')}
                onPress={form.remove}
              />
            )}
          </Scroller>
          {fits ? (
            <Button
              icon="checkmark"
              label={t('common.save')}
              busy={form.saving}
              onPress={form.save}
            />
          ) : (
            <LimitNotice {...budget} />
          )}
        </View>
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
