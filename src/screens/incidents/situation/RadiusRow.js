import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { typedNumber } from '../../../../domain/schemas/fields.js';
import { RADIUS_LIMITS_M } from '../../../../domain/schemas/incidents.js';
import { FOOT_M } from '../../../../domain/units.js';
import {
  colors,
  Icon,
  radius,
  space,
  Text,
  Touchable,
  useDialogs,
} from '../../../components/index.js';
import { useText } from '../../../context/text.js';

const USUAL_M = [50, 100, 300, 1000];

function Option({ label, chosen, children, ...props }) {
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={chosen}
      style={[styles.option, chosen && styles.chosen]}
      {...props}
    >
      {children ?? (
        <Text variant="label" tone={chosen ? 'dark' : 'plain'}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** A danger circle's radius in metres: a usual one, or one typed in the user's units. */
export function RadiusRow({ value, onChange }) {
  const { t, format, units } = useText();
  const dialogs = useDialogs();
  const [unit, unitM] = units === 'us' ? ['ft', FOOT_M] : ['m', 1];
  const worded = (metres) => `${format.number(metres / unitM)} ${unit}`;
  const typed = !USUAL_M.includes(value);

  async function ask() {
    const { least, most } = RADIUS_LIMITS_M;
    const answer = await dialogs.prompt({
      title: t('draw.otherRadius'),
      label: t('draw.radius'),
      unit,
      inputMode: 'numeric',
      initial: format.typed(value / unitM, 0),
      schema: typedNumber(
        z
          .number()
          .min(Math.ceil(least / unitM))
          .max(Math.floor(most / unitM)),
      ),
      confirmLabel: t('common.ok'),
    });
    if (answer !== null) onChange(answer * unitM);
  }

  return (
    <View role="radiogroup" aria-label={t('draw.radius')} style={styles.row}>
      {USUAL_M.map((metres) => (
        <Option
          key={metres}
          label={worded(metres)}
          chosen={metres === value}
          onPress={() => onChange(metres)}
        />
      ))}
      <Option label={typed ? worded(value) : t('draw.otherRadius')} chosen={typed} onPress={ask}>
        {typed ? null : <Icon name="keypad" size={20} />}
      </Option>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + 2 },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.cream },
});
