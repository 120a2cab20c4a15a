import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { formatPoint } from '../../../domain/coordinates.js';
import { incident as incidentSchema } from '../../../domain/schemas/incidents.js';
import { isPlaced, locationOf, recentKeywords } from '../../../domain/situation/incident.js';
import { priorityOf } from '../../../domain/situation/triage.js';
import {
  Button,
  Card,
  FormChoice,
  FormField,
  Row,
  Sheet,
  ToggleRow,
} from '../../components/index.js';
import {
  useCollection,
  useIncidentActions,
  useText,
  useToolActions,
} from '../../context/stores.js';
import { useCloseGuard } from '../shared/map/toolHooks.js';
import { RecordNews } from '../shared/RecordNews.js';
import { useRecordForm } from '../shared/useRecordForm.js';
import { PriorityChoice } from './Triage.js';
import { useShowIncident } from './useShowIncident.js';
import { useWholeIncident } from './useWholeIncident.js';

const MOST_KEYWORDS = 8;

const FORM = z.object({
  title: incidentSchema.shape.title,
  keyword: incidentSchema.shape.keyword,
  message: incidentSchema.shape.message,
  priority: incidentSchema.shape.priority,
  drill: incidentSchema.shape.drill,
  location: z.any().refine(Boolean, { params: { key: 'incident.locationMissing' } }),
});

function RecentKeywords({ control }) {
  const { t } = useText();
  const incidents = useCollection('incidents');
  const keywords = useMemo(() => recentKeywords(incidents).slice(0, MOST_KEYWORDS), [incidents]);
  if (keywords.length === 0) return null;
  return (
    <FormChoice
      scroll
      hideLabel
      control={control}
      name="keyword"
      label={t('incident.recentKeywords')}
      options={keywords.map((value) => ({ value, label: value }))}
    />
  );
}

/** Until somebody chooses, it shows the priority that the typed words give. */
function PriorityField({ control }) {
  const { onChange } = useController({ control, name: 'priority' }).field;
  return <PriorityChoice value={priorityOf({ ...useWatch({ control }) })} onChange={onChange} />;
}

function DrillField({ control }) {
  const { t } = useText();
  const { value, onChange } = useController({ control, name: 'drill' }).field;
  return (
    <Card>
      <ToggleRow
        icon="barbell"
        iconTone="drill"
        title={t('drill')}
        subtitle={t('incident.drillHint')}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}

function LocationField({ control, incident }) {
  const { t } = useText();
  const { pickPoint } = useToolActions();
  const { field, fieldState } = useController({ control, name: 'location' });
  const { value, onChange } = field;
  const point = value && isPlaced(value) ? value : undefined;

  async function pick() {
    const place = await pickPoint({ title: t('incident.location'), initial: point });
    if (place) onChange(locationOf(place, incident));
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
  const { keyword = '', message = '', priority = null, drill = false } = incident ?? {};
  const rest = { keyword, message, priority, drill };
  if (!incident) {
    const title = place?.kind === 'object' ? place.title : '';
    return { ...rest, title, location: place ? locationOf(place) : null };
  }
  const { title, lat, lon, address, objectId = null, inDoubt = false } = incident;
  return { ...rest, title, location: { lat, lon, address, objectId, inDoubt } };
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

  const submit = form.submit((saved) => {
    if (!id) activate(saved.id);
    closeTool();
    showIncident(saved);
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
      <RecentKeywords control={control} />
      <LocationField control={control} incident={form.seen} />
      <PriorityField control={control} />
      <FormField multiline control={control} name="message" label={t('incident.message')} />
      <DrillField control={control} />
    </Sheet>
  );
}
