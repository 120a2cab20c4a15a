import chunk from 'lodash/chunk.js';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { nameKey } from '../../../../domain/board/board.js';
import { DEFAULT_VEHICLE } from '../../../../domain/routing/vehicle.js';
import { strength, unitName } from '../../../../domain/schemas/board.js';
import { typedNumber } from '../../../../domain/schemas/fields.js';
import { SIGN_GROUPS } from '../../../../domain/situation/signs.js';
import {
  Button,
  Caption,
  FormField,
  IconButton,
  layouts,
  Screen,
  useLeaveGuard,
} from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { typedSizes, VEHICLE_FORMS } from '../../../services/route/vehicleForm.js';
import { RecordNews } from '../../shared/RecordNews.js';
import { SignChoice } from '../../shared/Sign.js';
import { useUndoableChange } from '../../shared/useEdit.js';
import { useFleet } from '../../shared/useFleet.js';
import { useRecordForm } from '../../shared/useRecordForm.js';
import { SizeFields } from '../../shared/VehicleParts.js';

const SIGNS = [...SIGN_GROUPS.vehicles, 'hose-truck', 'pump-trailer', 'fire-group', 'fire-squad'];
const NEW = { ...DEFAULT_VEHICLE, name: '', symbolCode: 'engine', crew: null };

function SignField({ control }) {
  const { t } = useText();
  const { value, onChange } = useController({ control, name: 'symbolCode' }).field;
  return (
    <View role="radiogroup" aria-label={t('fleet.sign')} style={layouts.tight}>
      <Caption>{t('fleet.sign')}</Caption>
      {chunk(SIGNS, 4).map((codes) => (
        <View key={codes[0]} style={[layouts.row, layouts.tight]}>
          {codes.map((code) => (
            <View key={code} style={layouts.fill}>
              <SignChoice code={code} chosen={code === value} onPress={() => onChange(code)} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** Without `onDone`, it leaves by going back. */
export function VehicleEditor({ id, onDone }) {
  const text = useText();
  const { t } = text;
  const change = useUndoableChange();
  const others = useFleet().filter((vehicle) => vehicle.id !== id);
  const isFree = (name) => !others.some((other) => nameKey(other.name) === nameKey(name));
  const form = useRecordForm('vehicles', id, {
    schema: z
      .object({
        name: unitName.refine(isFree, { params: { key: 'fleet.nameTaken' } }),
        symbolCode: z.string(),
        crew: typedNumber(strength.nullable()),
      })
      .and(VEHICLE_FORMS[text.units].schema),
    valuesOf: (vehicle = NEW) => ({
      name: vehicle.name,
      symbolCode: vehicle.symbolCode,
      crew: String(vehicle.crew ?? ''),
      ...typedSizes(vehicle, text),
    }),
  });
  const { control, seen } = form;
  const leave = useLeaveGuard(form.dirty);
  const submit = form.submit(() => leave(onDone));

  async function remove() {
    const removal = { collection: 'vehicles', id, seen, deleted: true };
    if (await change([removal], t('fleet.deleted', { name: seen.name }))) leave(onDone);
  }

  return (
    <Screen
      title={seen?.name ?? t('fleet.add')}
      actions={
        seen && <IconButton icon="trash-outline" label={t('common.delete')} onPress={remove} />
      }
      footer={
        <Button
          icon="checkmark"
          label={t('common.save')}
          busy={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <RecordNews news={form.news} />
      <FormField control={control} name="name" label={t('fleet.name')} autoCorrect={false} />
      <FormField control={control} name="crew" label={t('fleet.crew')} inputMode="numeric" />
      <SignField control={control} />
      <SizeFields control={control} />
    </Screen>
  );
}

export const VehicleEditorScreen = ({ route }) => <VehicleEditor id={route.params.id} />;
