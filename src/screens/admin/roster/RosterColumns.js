import { NO_COLUMN, ROSTER_FIELDS } from '../../../../domain/roster/fields.js';
import { Card, Row, useDialogs } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';

const ICONS = {
  name: 'person',
  firstName: 'person-outline',
  username: 'at',
  email: 'mail',
  role: 'id-card',
};

/** Which sheet and columns are read. A tap changes that. */
export function RosterColumns({ table: { headers, columns, sheet, sheets }, roster }) {
  const { t } = useText();
  const dialogs = useDialogs();
  const labelOf = (at) =>
    at === NO_COLUMN
      ? t('lists.noColumn')
      : headers[at] || t('lists.unnamedColumn', { number: at + 1 });

  async function chooseColumn(field) {
    const options = [...headers.keys(), NO_COLUMN].map((value) => ({
      value,
      label: labelOf(value),
    }));
    const column = await dialogs.choose({
      title: t(`roster.field.${field}`),
      options,
      value: columns[field],
    });
    if (column !== null) roster.chooseColumn(field, column);
  }

  async function chooseSheet() {
    const options = sheets.map((value) => ({ value, label: value }));
    const chosen = await dialogs.choose({ title: t('roster.sheet'), options, value: sheet });
    if (chosen) roster.chooseSheet(chosen);
  }

  return (
    <Card title={t('lists.columns')}>
      {sheets?.length > 1 && (
        <Row icon="browsers" title={t('roster.sheet')} subtitle={sheet} onPress={chooseSheet} />
      )}
      {ROSTER_FIELDS.map((field) => (
        <Row
          key={field}
          icon={ICONS[field]}
          title={t(`roster.field.${field}`)}
          subtitle={labelOf(columns[field])}
          onPress={() => chooseColumn(field)}
        />
      ))}
    </Card>
  );
}
