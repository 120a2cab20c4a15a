import pick from 'lodash/pick.js';
import { useEffect, useState } from 'react';
import { formatPoint } from '../../../../domain/coordinates.js';
import { Button, Sheet, useSave, useSchemaForm } from '../../../components/index.js';
import { useRecordActions, useText, useToolActions } from '../../../context/stores.js';
import { KIND_OF, recordPlace } from '../../../services/map/place.js';
import { useCloseGuard } from '../../shared/map/toolHooks.js';
import { PLACE_FORMS } from './placeForms.js';

function PlaceForm({ collection, record, spot }) {
  const text = useText();
  const { t } = text;
  const toolActions = useToolActions();
  const recordActions = useRecordActions();
  const save = useSave();
  const { Fields, schema, values } = PLACE_FORMS[collection](record, text, spot);
  const { control, handleSubmit, formState } = useSchemaForm(schema, {
    ...values,
    ...pick(spot, 'lat', 'lon'),
  });
  const { isDirty, isSubmitting, dirtyFields } = formState;

  const { close } = useCloseGuard(isDirty);

  const submit = handleSubmit((fields) =>
    save(async () => {
      // Only what was changed here, so that another admin's change of another field stands.
      const edit = record ? { id: record.id, ...pick(fields, Object.keys(dirtyFields)) } : fields;
      const saved = await recordActions.save(collection, edit);
      toolActions.closeTool();
      toolActions.openTool('place', { place: recordPlace(KIND_OF[collection], saved, t) });
    }),
  );

  return (
    <Sheet
      tall
      title={t(`placeEditor.${collection}.${record ? 'edit' : 'add'}`)}
      subtitle={formatPoint(spot)}
      onClose={close}
      footer={
        <Button icon="checkmark" label={t('common.save')} busy={isSubmitting} onPress={submit} />
      }
    >
      <Fields control={control} />
    </Sheet>
  );
}

/** Edits the record `id`, or adds one `at` a place; with neither, it first asks where. */
export function PlaceEditor({ collection, id, at }) {
  const { t } = useText();
  const toolActions = useToolActions();
  const recordActions = useRecordActions();
  const [record] = useState(() => (id ? recordActions.find(collection, id) : undefined));
  const [spot, setSpot] = useState(record ?? at);

  useEffect(() => {
    if (spot) return undefined;
    let asking = true;
    toolActions.pickPoint({ title: t(`placeEditor.${collection}.add`) }).then((picked) => {
      if (picked) setSpot(picked);
      else if (asking) toolActions.closeTool();
    });
    return () => {
      asking = false;
    };
  }, [collection, toolActions, spot, t]);

  return spot ? <PlaceForm collection={collection} record={record} spot={spot} /> : null;
}
