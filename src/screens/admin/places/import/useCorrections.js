import { z } from 'zod';
import { DATE_ORDERS } from '../../../../../domain/days.js';
import { LIST_FIELDS } from '../../../../../domain/lists/fields.js';
import { FLOW_UNITS } from '../../../../../domain/lists/numbers.js';
import { USUAL_PROJECTIONS } from '../../../../../domain/lists/projections.js';
import {
  HYDRANT_KINDS,
  HYDRANT_STATUSES,
  OBJECT_TYPES,
} from '../../../../../domain/schemas/places.js';
import { useDialogs } from '../../../../components/index.js';
import { useText } from '../../../../context/stores.js';

const VALUES = { kind: HYDRANT_KINDS, status: HYDRANT_STATUSES, type: OBJECT_TYPES };
const NONE = 'none';
const OTHER = 'other';

const epsgCode = z
  .string()
  .transform((typed) => typed.replace(/^\s*epsg:?/i, '').trim())
  .refine((code) => /^\d{4,6}$/.test(code), { params: { key: 'lists.epsgHint' } });

export const wordLabel = (t, field, value) =>
  t(`${field === 'type' ? 'object' : 'hydrant'}.${field}.${value}`);

export const columnLabel = (t, { headers }, column) =>
  headers[column] || t('lists.unnamedColumn', { number: column + 1 });

/** The dialogs in which an admin corrects how a list is read. */
export function useCorrections({ collection, table, choices, result: { plan }, choose }) {
  const { t } = useText();
  const dialogs = useDialogs();
  const optionsOf = (field) =>
    VALUES[field].map((value) => ({ value, label: wordLabel(t, field, value) }));

  async function ask(question, apply) {
    const answer = await dialogs.choose(question);
    if (answer !== null) await apply(answer);
  }

  /** A menu of `[label, action]`, without the entries that are false. */
  function menu(field, entries) {
    const offered = entries.filter(Boolean);
    const options = offered.map(([label], value) => ({ value, label: t(label) }));
    return ask({ title: t(`lists.field.${field}`), options }, (at) => offered[at][1]());
  }

  function askColumn(field, apply, { optional } = {}) {
    const firstRows = table.rows.slice(0, 50);
    const options = table.headers.map((_, value) => ({
      value,
      label: columnLabel(t, table, value),
      hint: firstRows
        .map((cells) => cells[value])
        .find((cell) => cell?.length)
        ?.slice(0, 60),
    }));
    if (optional) options.unshift({ value: NONE, label: t('lists.noColumn') });
    const title = t('lists.columnFor', { field: t(`lists.field.${field}`) });
    return ask({ title, options, value: plan.columns[field] ?? NONE }, (at) =>
      apply(at === NONE ? null : at),
    );
  }

  const column = (field) =>
    askColumn(field, (at) => choose({ columns: { [field]: at } }), {
      optional: field !== 'position',
    });
  const twoColumns = () =>
    askColumn('lat', (lat) =>
      askColumn('lon', (lon) => choose({ columns: { lat, lon, position: null } })),
    );
  const swap = (value) => choose({ swap: value });

  function projection() {
    const codes = plan.likelyProjections.length
      ? plan.likelyProjections
      : Object.keys(USUAL_PROJECTIONS);
    const options = codes.map((value) => ({
      value,
      label: USUAL_PROJECTIONS[value],
      hint: `EPSG:${value}`,
    }));
    const title = t('lists.projection');
    return ask(
      {
        title,
        value: plan.epsg,
        options: [...options, { value: OTHER, label: t('lists.otherProjection') }],
      },
      async (code) => {
        const epsg =
          code === OTHER
            ? await dialogs.prompt({
                title,
                label: t('lists.epsg'),
                inputMode: 'numeric',
                schema: epsgCode,
              })
            : code;
        if (epsg) choose({ epsg });
      },
    );
  }

  const oneKind = () =>
    ask(
      {
        title: t('lists.oneKind'),
        message: t('lists.oneKindHint'),
        value: choices.kind ?? NONE,
        options: [...optionsOf('kind'), { value: NONE, label: t('lists.skipRows') }],
      },
      (kind) => choose({ kind: kind === NONE ? null : kind }),
    );

  const askChoice = (name, title, value, values, labelOf) => () =>
    ask(
      {
        title: t(title),
        value,
        options: values.map((each) => ({ value: each, label: labelOf(each) })),
      },
      (answer) => choose({ [name]: answer }),
    );
  // While a question is open, no answer is shown as given.
  const settled = (value) => (plan.question ? undefined : value);
  const flowUnit = askChoice(
    'flowUnit',
    'lists.flowUnit',
    settled(plan.flowUnit),
    Object.keys(FLOW_UNITS),
    (unit) => FLOW_UNITS[unit].label,
  );
  const dateOrder = askChoice(
    'dateOrder',
    'lists.dateOrder',
    plan.dateOrder,
    DATE_ORDERS,
    (order) => t(`lists.order.${order}`),
  );

  const MENUS = {
    position: [
      ['lists.twoColumns', twoColumns],
      ['lists.oneColumn', () => column('position')],
      ['lists.swap', () => swap(!plan.swap)],
      plan.choosesProjection && ['lists.projection', projection],
    ],
    kind: [
      ['lists.chooseColumn', () => column('kind')],
      ['lists.oneKind', oneKind],
    ],
    flowLpm: [
      ['lists.chooseColumn', () => column('flowLpm')],
      ['lists.flowUnit', flowUnit],
    ],
    inspectedOn: [
      ['lists.chooseColumn', () => column('inspectedOn')],
      ['lists.dateOrder', dateOrder],
    ],
  };

  return {
    field: (field) => (MENUS[field] ? menu(field, MENUS[field]) : column(field)),
    word: (field, { word, value }) =>
      ask({ title: t('lists.meaningOf', { word }), value, options: optionsOf(field) }, (meant) =>
        choose({ words: { [field]: { [word]: meant } } }),
      ),
    collection: askChoice(
      'collection',
      'lists.holds',
      collection,
      Object.keys(LIST_FIELDS),
      (name) => t(`placeList.${name}.title`),
    ),
    sheet: askChoice('sheet', 'lists.sheet', settled(table.sheet), table.sheets, String),
    column,
    flowUnit,
    oneKind,
    projection,
    swap,
  };
}
