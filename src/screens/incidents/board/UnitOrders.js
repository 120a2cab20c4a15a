import range from 'lodash/range.js';
import union from 'lodash/union.js';
import { View } from 'react-native';
import { sector, STATUSES, strength, task } from '../../../../domain/schemas/board.js';
import { typedNumber } from '../../../../domain/schemas/fields.js';
import { Button, Caption, Choice, layouts, Text, useDialogs } from '../../../components/index.js';
import { useBoard, useText } from '../../../context/stores.js';
import { unitsAt } from '../../../stores/incidents/board.js';
import { Segment, Segments } from '../situation/Segments.js';
import { useBoardEdit } from './useBoardEdit.js';

const SCHEMAS = { strength: typedNumber(strength), sector, task };
const SECTORS = ['A', 'B', 'C', 'D'];
const TASKS = ['attack', 'rescue', 'water', 'ventilation', 'cordon', 'reserve'];
// Neither a strength nor any text.
const OTHER = -1;

/** The time of each status. With `onChange`, each is a button that sets it. */
export function UnitTimes({ unit, onChange }) {
  const { t, format } = useText();
  const times = unit.runs.at(-1);
  const timeOf = (status) => (times[status] ? format.time(times[status]) : '–');
  if (!onChange) {
    return (
      <View style={layouts.row}>
        {STATUSES.map((status) => (
          <View key={status} style={layouts.grow}>
            <Text variant="strong">{timeOf(status)}</Text>
            <Caption>{t(`unit.status.${status}`)}</Caption>
          </View>
        ))}
      </View>
    );
  }
  return (
    <Segments label={t('incident.statusLabel')}>
      {STATUSES.map((status) => (
        <Segment
          key={status}
          label={t(`unit.status.${status}`)}
          chosen={status === unit.status}
          onPress={() => onChange(status)}
        >
          <Text variant="strong" tone={status === unit.status ? 'dark' : 'plain'} tight>
            {timeOf(status)}
          </Text>
        </Segment>
      ))}
    </Segments>
  );
}

/** A unit's task, sector and strength. What was typed for one unit is offered for the others. */
export function UnitOrders({ unit }) {
  const { t } = useText();
  const dialogs = useDialogs();
  const edit = useBoardEdit(unit.incidentId);
  const units = useBoard((board) => unitsAt(board, unit.incidentId));
  const usual = {
    task: TASKS.map((name) => t(`board.tasks.${name}`)),
    sector: SECTORS,
    strength: range(1, 10),
  };

  function set(field, chosen) {
    const save = (value) => edit(({ report }) => report(unit, { [field]: value }));
    const clears = chosen === unit[field] && field !== 'strength';
    if (chosen !== OTHER) return save(clears ? '' : chosen);
    return dialogs.prompt({
      title: unit.name,
      label: t(`unit.${field}`),
      initial: String(unit[field] ?? ''),
      inputMode: field === 'strength' ? 'numeric' : 'text',
      schema: SCHEMAS[field],
      save,
    });
  }

  function optionsOf(field) {
    const inUse = units.map((one) => one[field]).filter((value) => value || value === 0);
    return [
      ...union(usual[field], inUse).map((value) => ({ value, label: String(value) })),
      { value: OTHER, icon: 'create-outline', label: t('board.other') },
    ];
  }

  return (
    <>
      {Object.keys(usual).map((field) => (
        <Choice
          key={field}
          label={t(`unit.${field}`)}
          options={optionsOf(field)}
          value={unit[field]}
          onChange={(value) => set(field, value)}
        />
      ))}
      <Button
        variant="bare"
        icon="trash-outline"
        label={t('board.remove')}
        onPress={() => edit(({ remove }) => remove(unit), t('board.removed', { name: unit.name }))}
      />
    </>
  );
}
