import pick from 'lodash/pick.js';
import { useEffect, useState } from 'react';
import { formatPoint } from '../../../../domain/coordinates.js';
import { Button, Sheet, useDialogs, useSchemaForm } from '../../../components/index.js';
import { useServices } from '../../../context/services.js';
import { useText } from '../../../context/text.js';
import { KIND_OF, recordPlace } from '../../../services/map/place.js';
import { useCloseGuard } from '../../map/useCloseGuard.js';
import { PLACE_FORMS } from './placeForms.js';

function PlaceForm({ collection, record, spot }) {
  const text = useText();
  const { t } = text;
  const { device, map, records } = useServices();
  const dialogs = useDialogs();
  const { Fields, schema, values } = PLACE_FORMS[collection](record, text, spot);
  const { control, handleSubmit, formState } = useSchemaForm(schema, {
    ...values,
    ...pick(spot, 'lat', 'lon'),
  });
  const { isDirty, isSubmitting, dirtyFields } = formState;

  const { close } = useCloseGuard(isDirty);

  const save = handleSubmit((fields) =>
    dialogs.attempt(async () => {
      // Only what was changed here, so that another admin's change of another field stands.
      const edit = record ? { id: record.id, ...pick(fields, Object.keys(dirtyFields)) } : fields;
      const saved = await records.getState().save(collection, edit);
      device.haptics.success();
      map.getState().openTool('place', { place: recordPlace(KIND_OF[collection], saved, t) });
    }),
  );

  return (
    <Sheet
      tall
      title={t(`placeEditor.${collection}.${record ? 'edit' : 'add'}`)}
      subtitle={formatPoint(spot)}
      onClose={close}
      footer={
        <Button icon="checkmark" label={t('common.save')} busy={isSubmitting} onPress={save} />
      }
    >
      <Fields control={control} />
    </Sheet>
  );
}

/** Edits the record `id`, or adds one `at` a place; with neither, it first asks where. */
export function PlaceEditor({ collection, id, at }) {
  const { t } = useText();
  const { map, records } = useServices();
  const [record] = useState(() => (id ? records.getState().find(collection, id) : undefined));
  const [spot, setSpot] = useState(record ?? at);

  useEffect(() => {
    if (spot) return undefined;
    let asking = true;
    map
      .getState()
      .pickPoint({ title: t(`placeEditor.${collection}.add`) })
      .then((picked) => {
        if (picked) setSpot(picked);
        else if (asking) map.getState().closeTool();
      });
    return () => {
      asking = false;
    };
  }, [collection, map, spot, t]);

  return spot ? <PlaceForm collection={collection} record={record} spot={spot} /> : null;
}
