import { z } from 'zod';
import { typedNumber } from '../../../../domain/schemas/fields.js';
import { RADIUS_LIMITS_M } from '../../../../domain/schemas/incidents.js';
import { FOOT_M } from '../../../../domain/units.js';
import { Icon, useDialogs } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { Segment, Segments } from './Segments.js';

const USUAL_M = [50, 100, 300, 1000];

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
    <Segments label={t('draw.radius')}>
      {USUAL_M.map((metres) => (
        <Segment
          key={metres}
          label={worded(metres)}
          chosen={metres === value}
          onPress={() => onChange(metres)}
        />
      ))}
      <Segment
        label={typed ? worded(value) : t('draw.otherRadius')}
        caption={typed && worded(value)}
        chosen={typed}
        onPress={ask}
      >
        {typed ? null : <Icon name="keypad" size={20} />}
      </Segment>
    </Segments>
  );
}
