import { StyleSheet, View } from 'react-native';
import { formatPoint } from '../../../../domain/coordinates.js';
import { aeglMgM3, GASES } from '../../../../domain/hazards/gases.js';
import { Button, Caption, space, target, useDialogs } from '../../../components/index.js';
import { useText, useToolActions } from '../../../context/stores.js';
import { limitValues } from '../../../services/hazards/plumeForm.js';
import { FieldRow, NumberField } from './NumberFields.js';

export function SourcePage({ form }) {
  const text = useText();
  const { t } = text;
  const dialogs = useDialogs();
  const { openTool, pickPoint } = useToolActions();
  const { lat, lon } = form.values;
  const gas = form.values.gas ?? 'other';

  async function chooseGas() {
    const options = [...Object.keys(GASES), 'other'].map((value) => ({
      value,
      label: t(`gas.${value}`),
    }));
    const chosen = await dialogs.choose({ title: t('plume.gas'), options, value: gas });
    if (chosen === 'other') form.fill({ gas: null });
    else if (chosen) form.fill({ gas: chosen, ...limitValues(aeglMgM3(chosen), text) });
  }

  async function moveSource() {
    const place = await pickPoint({ title: t('plume.sourcePoint'), initial: { lat, lon } });
    if (place) form.moveTo(place);
  }

  return (
    <>
      <FieldRow>
        <View style={styles.gas}>
          <Caption>{t('plume.gas')}</Caption>
          <Button
            variant="secondary"
            label={t(`gas.${gas}`)}
            style={styles.tight}
            onPress={chooseGas}
          />
        </View>
        <NumberField form={form} name="rateGs" label={t('plume.rate')} unit="g/s" />
      </FieldRow>
      <FieldRow>
        <Button
          variant="secondary"
          label={t('cordon.number')}
          style={[styles.tight, styles.low]}
          onPress={() => openTool('cordon', { place: { lat, lon } })}
        />
        <Button
          variant="secondary"
          icon="location"
          label={t('plume.moveSource')}
          aria-label={`${t('plume.moveSource')}, ${formatPoint({ lat, lon })}`}
          style={[styles.tight, styles.low]}
          onPress={moveSource}
        />
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({
  gas: { flex: 1.3, gap: space.xs },
  tight: { paddingHorizontal: space.sm, paddingVertical: 0 },
  low: { flexGrow: 1, flexShrink: 1, minHeight: target.least },
});
