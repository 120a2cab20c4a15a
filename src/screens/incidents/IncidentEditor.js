import { useController } from 'react-hook-form';
import { z } from 'zod';
import { formatPoint } from '../../../domain/coordinates.js';
import { incident as incidentSchema } from '../../../domain/schemas/incidents.js';
import { isPlaced, locationOf } from '../../../domain/situation/incident.js';
import { Button, Card, FormField, Row, Sheet } from '../../components/index.js';
import { useIncidentActions, useText, useToolActions } from '../../context/stores.js';
import { useCloseGuard } from '../shared/map/toolHooks.js';
import { RecordNews } from '../shared/RecordNews.js';
import { useRecordForm } from '../shared/useRecordForm.js';
import { useShowIncident } from './useShowIncident.js';
import { useWholeIncident } from './useWholeIncident.js';

const FORM = z.object({
  title: incidentSchema.shape.title,
  keyword: incidentSchema.shape.keyword,
  location: z.any().refine(Boolean, { params: { key: 'incident.locationMissing' } }),
});

function LocationField({ control }) {
  const { t } = useText();
  const { pickPoint } = useToolActions();
  const { field, fieldState } = useController({ control, name: 'location' });
  const { value, onChange } = field;
  const point = value && isPlaced(value) ? value : undefined;

  async function pick() {
    const place = await pickPoint({ title: t('incident.location'), initial: point });
    if (place) onChange(locationOf(place));
  }

  const named = value?.address || (point && formatPoint(point));
  return (
    <Card>
      <Row
        icon="location"
        iconTone="danger"
        tone={fieldState.error ? 'danger' : 'plain'}
        title={fieldState.error?.message ?? (named || t('incident.location'))}
        subtitle={t(point ? 'incident.location' : 'incident.pickLocation')}
        onPress={pick}
      />
    </Card>
  );
}

function valuesOf(incident, place) {
  if (!incident)
    return {
      title: place?.kind === 'object' ? place.title : '',
      keyword: '',
      location: place ? locationOf(place) : null,
    };
  const { title, keyword, lat, lon, address } = incident;
  return { title, keyword, location: { lat, lon, address } };
}

/** Edits the incident `id`, or creates one, at `place` if given, and goes on to the tool `next`. */
export function IncidentEditor({ id, place, next = { name: 'incident' } }) {
  const { t } = useText();
  const { activate } = useIncidentActions();
  useWholeIncident(id);
  const { closeTool, openTool } = useToolActions();
  const showIncident = useShowIncident();
  const form = useRecordForm('incidents', id, {
    schema: FORM,
    valuesOf: (incident) => valuesOf(incident, place),
    fieldsOf: ({ location, ...texts }) => ({ ...texts, ...location }),
  });
  const { control, setFocus } = form;
  const { isSubmitting } = form.formState;

  const submit = form.handleSubmit(async (values) => {
    const saved = await form.save(values);
    if (!saved) return;
    if (!id) activate(saved.id);
    closeTool();
    showIncident(values.location);
    if (!id) openTool(next.name, next.params);
  });

  const { close } = useCloseGuard(form.dirty);

  return (
    <Sheet
      tall
      title={t(id ? 'incident.edit' : 'incident.new')}
      onClose={close}
      footer={
        <Button icon="checkmark" label={t('common.save')} busy={isSubmitting} onPress={submit} />
      }
    >
      <RecordNews news={form.news} />
      <FormField
        control={control}
        name="title"
        label={t('incident.title')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('keyword')}
      />
      <FormField
        control={control}
        name="keyword"
        label={t('incident.keyword')}
        autoCorrect={false}
      />
      <LocationField control={control} />
    </Sheet>
  );
}
