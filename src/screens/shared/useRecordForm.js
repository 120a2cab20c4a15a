import identity from 'lodash/identity.js';
import isEmpty from 'lodash/isEmpty.js';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDialogs, useSchemaForm } from '../../components/index.js';
import { useDevice, useRecordStore, useText } from '../../context/stores.js';
import { changedIn, follow } from '../../services/sync/recordForms.js';
import { useEdit } from './useEdit.js';

/**
 * The form of the record `id`, or of a new one. It saves only what was changed in it, on the record
 * that its user saw, and its untouched inputs follow what others change meanwhile.
 *
 * - `valuesOf(record)` gives the inputs. It gets undefined for a new record.
 * - `fieldsOf(parsed)` turns what `schema` makes of them into the record's fields.
 *
 * It gives all that `useSchemaForm` does, and `seen`, `dirty`, `news` for `<RecordNews>`, and:
 * - `save(parsed, moreFields)`, which resolves to the record, or to null if nothing was saved.
 * - `submit(onSaved)`, which gives the handler of the Save button.
 */
export function useRecordForm(collection, id, { schema, valuesOf, fieldsOf = identity, ...rest }) {
  const records = useRecordStore();
  const { ids } = useDevice();
  const { t } = useText();
  const { toast } = useDialogs();
  const edit = useEdit();
  const find = () => (id ? records.actions.find(collection, id) : undefined);
  const [{ seen, news }, setStanding] = useState(() => ({ seen: find(), news: null }));
  const [opened] = useState(() => valuesOf(seen));
  // Made once, so that a double tap saves one record.
  const [newId] = useState(() => ids.next());
  const form = useSchemaForm(schema, opened, rest);
  const values = useWatch({ control: form.control });
  const { isDirty } = form.formState;
  const followed = useRef(seen);
  const saving = useRef(false);

  const catchUp = useEffectEvent(() => {
    const record = find();
    if (!seen || !record || record === followed.current || saving.current) return;
    followed.current = record;
    const typed = form.getValues();
    const { inputs, ...standing } = follow({ collection, seen, record, typed, valuesOf });
    for (const [name, value] of Object.entries(inputs)) form.setValue(name, value);
    setStanding(standing);
  });
  useEffect(() => records.subscribe(() => catchUp()), [records]);

  async function save(parsed, more) {
    const all = fieldsOf(parsed);
    const before = seen && schema.safeParse(valuesOf(seen)).data;
    const fields = { ...(before ? changedIn(all, fieldsOf(before)) : all), ...more };
    const incidentId = collection === 'incidents' ? id : { ...seen, ...fields }.incidentId;
    let saved = null;
    async function store() {
      saving.current = true;
      saved = await records.actions.save(collection, { ...fields, id: id ?? newId, seen });
    }
    await edit(store, { incidentId });
    saving.current = false;
    return saved;
  }

  const submit = (onSaved) =>
    form.handleSubmit(
      async (parsed) => {
        const saved = await save(parsed);
        if (saved) onSaved(saved);
      },
      // The wrong input may be scrolled or folded out of sight.
      () => toast(t('form.notSaved')),
    );

  const dirty = seen ? !isEmpty(changedIn(values, valuesOf(seen))) : isDirty;
  return { ...form, seen, news, dirty, save, submit };
}
