import pick from 'lodash/pick.js';
import { useEffect, useState } from 'react';
import { formatPoint } from '../../../../domain/coordinates.js';
import { Button, Sheet } from '../../../components/index.js';
import { useRecordActions, useText, useToolActions } from '../../../context/stores.js';
import { KIND_OF, recordPlace } from '../../../services/map/place.js';
import { useCloseGuard } from '../../shared/map/toolHooks.js';
import { RecordNews } from '../../shared/RecordNews.js';
import { useRecordForm } from '../../shared/useRecordForm.js';
import { PLACE_FORMS } from './placeForms.js';

function PlaceForm({ collection, record, spot }) {
  const text = useText();
  const { t } = text;
  const toolActions = useToolActions();
  const formOf = (place) => PLACE_FORMS[collection](place, text, spot);
  const { Fields, schema } = formOf(record);
  const form = useRecordForm(collection, record?.id, {
    schema,
    valuesOf: (place) =>
      pick({ lat: spot.lat, lon: spot.lon, ...formOf(place).values }, Object.keys(schema.shape)),
  });
  const { isSubmitting } = form.formState;
  const { close } = useCloseGuard(form.dirty);

  const submit = form.submit((saved) => {
    toolActions.closeTool();
    toolActions.openTool('place', { place: recordPlace(KIND_OF[collection], saved, t) });
  });

  return (
    <Sheet
      tall
      title={t(`placeEditor.${collection}.${record ? 'edit' : 'add'}`)}
      subtitle={formatPoint(form.seen ?? spot)}
      onClose={close}
      footer={
        <Button icon="checkmark" label={t('common.save')} busy={isSubmitting} onPress={submit} />
      }
    >
      <RecordNews news={form.news} />
      <Fields control={form.control} />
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
