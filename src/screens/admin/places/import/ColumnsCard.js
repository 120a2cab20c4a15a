import { ADDRESS_PARTS, LIST_FIELDS } from '../../../../../domain/lists/fields.js';
import { FLOW_UNITS } from '../../../../../domain/lists/numbers.js';
import { nameOfSystem } from '../../../../../domain/lists/projections.js';
import { Card, Row } from '../../../../components/index.js';
import { useText } from '../../../../context/stores.js';
import { columnLabel, wordLabel } from './useCorrections.js';

const ICONS = {
  position: 'location',
  kind: 'albums',
  flowLpm: 'water',
  diameterMm: 'resize',
  pressureBar: 'speedometer',
  inspectedOn: 'calendar',
  status: 'construct',
  ref: 'pricetag',
  name: 'business',
  type: 'albums',
  address: 'home',
  notes: 'document-text',
  hazards: 'warning',
  hazardNote: 'alert-circle',
  contacts: 'call',
  peopleByDay: 'sunny',
  peopleByNight: 'moon',
  entrance: 'enter',
  keySafe: 'key',
  alarmPanel: 'notifications',
};

function describe(field, { table, choices, result: { plan } }, t) {
  const { columns, epsg, flowUnit } = plan;
  const named = (...fields) =>
    fields
      .filter((name) => columns[name] != null)
      .map((name) => columnLabel(t, table, columns[name]))
      .join(', ');
  const details = {
    position: [
      named('position') || named('lat', 'lon'),
      plan.swap && t('lists.swapped'),
      epsg && nameOfSystem(epsg),
    ],
    kind: [
      named('kind'),
      choices.kind &&
        t(named('kind') ? 'lists.otherwise' : 'lists.allRows', {
          kind: wordLabel(t, 'kind', choices.kind),
        }),
    ],
    flowLpm: [
      named('flowLpm'),
      named('flowLpm') &&
        plan.question?.code !== 'list_needs_flow_unit' &&
        t(flowUnit === 'lpm' ? 'lists.readAs' : 'lists.convertedFrom', {
          unit: FLOW_UNITS[flowUnit].label,
        }),
    ],
    contacts: [named('contacts', 'phone')],
    address: [named('address') ? named('address', 'postcode', 'town') : named(...ADDRESS_PARTS)],
  };
  return (details[field] ?? [named(field)]).filter(Boolean).join(' · ');
}

function leftOut({ table, result: { plan } }, t) {
  const read = [...Object.values(plan.columns), plan.spareKindColumn];
  return table.headers.flatMap((_, at) => (read.includes(at) ? [] : columnLabel(t, table, at)));
}

export function ColumnsCard({ collection, list, corrections }) {
  const { t } = useText();
  const unread = leftOut(list, t);
  return (
    <Card title={t('lists.columns')}>
      {['position', ...LIST_FIELDS[collection]].map((field) => (
        <Row
          key={field}
          icon={ICONS[field]}
          title={t(`lists.field.${field}`)}
          subtitle={describe(field, list, t) || t('lists.noColumn')}
          onPress={() => corrections.field(field)}
        />
      ))}
      {unread.length > 0 && (
        <Row icon="eye-off" title={t('lists.leftOut')} subtitle={unread.join(', ')} />
      )}
    </Card>
  );
}
