import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { bboxOf, growBbox } from '../../../../domain/geo.js';
import { fitsOnDevice } from '../../../../domain/regions/tilePacks.js';
import { MAX_ZOOM } from '../../../../domain/regions/tiles.js';
import { region as regionSchema } from '../../../../domain/schemas/regions.js';
import { useDialogs, useLeaveGuard, useSave, useSchemaForm } from '../../../components/index.js';
import {
  useCameraStore,
  useCollection,
  usePositionStore,
  useRecordActions,
  useText,
} from '../../../context/stores.js';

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
  bbox,
  minZoom: 0,
  maxZoom: MAX_ZOOM,
  required,
});

export function useRegionForm(id) {
  const { t } = useText();
  const recordActions = useRecordActions();
  const save = useSave();
  const position = usePositionStore();
  const camera = useCameraStore();
  const dialogs = useDialogs();
  const all = useCollection('regions');
  const others = useMemo(() => all.filter((region) => region.id !== id), [all, id]);

  const [initial] = useState(
    () =>
      (id && recordActions.find('regions', id)) ||
      newRegion(firstBox(camera, position.getState().fix), all.length === 0),
  );
  const { control, setValue, handleSubmit, formState } = useSchemaForm(regionSchema, initial);
  const leave = useLeaveGuard(formState.isDirty);
  const area = useWatch({ control });
  const change = (field, value) => setValue(field, value, { shouldDirty: true });
  // Every device downloads all required regions, so together they must fit Mapbox's limit.
  const companions = area.required ? others.filter(({ required }) => required) : [];

  async function finish(write) {
    if (await save(write)) leave();
  }

  return {
    control,
    area,
    others,
    companions,
    fits: fitsOnDevice([area, ...companions]),
    saving: formState.isSubmitting,
    setBbox: (bbox) => change('bbox', bbox),
    setZoom(zoom) {
      change('maxZoom', zoom);
      change('minZoom', Math.min(initial.minZoom, zoom));
    },
    save: handleSubmit((fields) => finish(() => recordActions.save('regions', { ...fields, id }))),
    async remove() {
      const sure = await dialogs.confirm({
        title: t('regions.editor.deleteTitle', { name: initial.name }),
        message: t('regions.editor.deleteMessage'),
        confirmLabel: t('common.delete'),
      });
      if (sure) await finish(() => recordActions.remove('regions', id));
    },
  };
}
