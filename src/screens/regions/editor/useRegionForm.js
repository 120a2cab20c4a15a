import pick from 'lodash/pick.js';
import zipObject from 'lodash/zipObject.js';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { bboxOf, growBbox } from '../../../../domain/geo.js';
import { Problem } from '../../../../domain/Problem.js';
import { isNameTaken } from '../../../../domain/regions/names.js';
import { extentOf, MOST_POLYGONS } from '../../../../domain/regions/outline.js';
import { fitsOnDevice } from '../../../../domain/regions/tilePacks.js';
import { MAX_ZOOM } from '../../../../domain/regions/tiles.js';
import { laidOut, region as regionSchema } from '../../../../domain/schemas/regions.js';
import { useDialogs, useLeaveGuard, useSave } from '../../../components/index.js';
import {
  useCameraStore,
  useCollection,
  usePositionStore,
  useRecordActions,
  useText,
} from '../../../context/stores.js';
import { useRecordForm } from '../../shared/useRecordForm.js';

const INPUTS = ['name', 'minZoom', 'maxZoom', 'required'];
const SHAPING = ['bbox', 'outline', 'marginM', 'minZoom', 'maxZoom'];
const FIRST_REACH_M = 3000;
const TOWN_ZOOM = 8;
const CONTINENTS = [-70, -10, 70, 70];

/** Where the map was left or, if that shows no town yet, where the device is. */
function firstBox(camera, fix) {
  const around = camera.getState().camera.zoom < TOWN_ZOOM ? fix : camera.actions.focus();
  return around ? growBbox(bboxOf([around]), FIRST_REACH_M) : CONTINENTS;
}

const newRegion = (bbox, required) => ({
  name: '',
  ...extentOf({ bbox }),
  minZoom: 0,
  maxZoom: MAX_ZOOM,
  required,
});

function checkedOutline(outline) {
  const { data } = regionSchema.safeParse({ name: 'Outline', outline, minZoom: 0, maxZoom: 0 });
  if (!data) throw new Problem('outline_unusable', undefined, { most: MOST_POLYGONS });
  return data.outline;
}

/** While the admin is `drawing` an outline, leaving asks first, also if the form is untouched. */
export function useRegionForm(id, { drawing }) {
  const { t } = useText();
  const recordActions = useRecordActions();
  const save = useSave();
  const position = usePositionStore();
  const camera = useCameraStore();
  const dialogs = useDialogs();
  const all = useCollection('regions');
  const others = useMemo(() => all.filter((region) => region.id !== id), [all, id]);

  const form = useRecordForm('regions', id, {
    schema: regionSchema,
    valuesOf: (region) =>
      region
        ? { ...pick(region, INPUTS), ...extentOf(region) }
        : newRegion(firstBox(camera, position.getState().fix), all.length === 0),
  });
  const { control, setValue, formState, seen } = form;
  const leave = useLeaveGuard(form.dirty || drawing);
  const [picked, setPicked] = useState({});
  // Watched apart from the name, so that typing does not lay the outline out again.
  const shape = useWatch({ control, name: SHAPING });
  const area = useMemo(() => laidOut(zipObject(SHAPING, shape)), [shape]);
  const isRequired = useWatch({ control, name: 'required' });
  const change = (field, value) => setValue(field, value, { shouldDirty: true });
  // Every device downloads all required regions, so together they must fit Mapbox's limit.
  const companions = isRequired ? others.filter(({ required }) => required) : [];

  return {
    control,
    area,
    seen,
    news: form.news,
    others,
    companions,
    fits: fitsOnDevice([area, ...companions]),
    saving: formState.isSubmitting,
    setBbox: (bbox) => change('bbox', bbox),
    way: area.outline ? picked.way : 'frame',
    /** Resolves to whether it was taken. Its name comes too, unless the admin has typed one. */
    setOutline: (way, { outline, name }) =>
      dialogs.attempt(() => {
        change('outline', checkedOutline(outline));
        const isUntyped = ['', picked.name].includes(form.getValues('name'));
        if (name && isUntyped) setValue('name', name, { shouldDirty: true, shouldValidate: true });
        setPicked({ way, name: name ?? picked.name });
      }),
    async dropOutline() {
      const isDrawn = area.outline && picked.way === 'draw';
      if (isDrawn && !(await dialogs.confirmDiscard())) return;
      change('bbox', area.bbox);
      change('outline', null);
    },
    setZoom(zoom) {
      change('maxZoom', zoom);
      change('minZoom', Math.min(seen?.minZoom ?? 0, zoom));
    },
    save: form.handleSubmit(async (fields) => {
      if (fields.name !== seen?.name && isNameTaken(fields.name, others)) {
        form.setError('name', { message: t('errors.region_name_taken') }, { shouldFocus: true });
      } else if (await form.save(fields)) leave();
    }),
    async remove() {
      const sure = await dialogs.confirm({
        title: t('regions.editor.deleteTitle', { name: seen.name }),
        message: t('regions.editor.deleteMessage'),
        confirmLabel: t('common.delete'),
      });
      const remove = () => recordActions.save('regions', { id, seen, deleted: true });
      if (sure && (await save(remove))) leave();
    },
  };
}
