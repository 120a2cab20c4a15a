import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Screen, space, widths } from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import { useText } from '../../../context/text.js';
import { FramingMap } from './FramingMap.js';
import { LimitNotice } from './LimitNotice.js';
import { RegionFields } from './RegionFields.js';
import { useRegionForm } from './useRegionForm.js';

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
      <View style={[styles.body, wide && styles.sideBySide]}>
        <FramingMap
          bbox={area.bbox}
          others={others}
          tooLarge={!fits}
          onChange={form.setBbox}
          style={styles.map}
        />
        <View style={wide ? styles.panel : styles.below}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
            <RegionFields control={control} {...budget} />
            {id && (
              <Button
                variant="secondary"
                icon="trash"
                label={t('regions.editor.delete')}
                onPress={form.remove}
              />
            )}
          </ScrollView>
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
  body: { flex: 1, gap: space.gap, paddingBottom: space.md },
  sideBySide: { flexDirection: 'row-reverse', gap: space.md },
  map: { flex: 2 },
  below: { flex: 3, gap: space.sm },
  panel: { width: widths.panel, maxWidth: '46%', gap: space.sm },
  fields: { gap: space.gap },
});
