import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { bboxOf, growBbox } from '../../../../domain/geo.js';
import { fitsOnDevice } from '../../../../domain/regions/tilePacks.js';
import { MAX_ZOOM } from '../../../../domain/regions/tiles.js';
import { region as regionSchema } from '../../../../domain/schemas/regions.js';
import { useDialogs, useLeaveGuard, useSchemaForm } from '../../../components/index.js';
import { useAppStore, useServices } from '../../../context/services.js';
import { useText } from '../../../context/text.js';

const FIRST_REACH_M = 3000;
const TOWN_ZOOM = 8;
const CONTINENTS = [-70, -10, 70, 70];

/** Where the map was left or, if that shows no town yet, where the device is. */
function firstBox({ map, position }) {
  const { camera, focus } = map.getState();
  const around = camera.zoom < TOWN_ZOOM ? position.getState().fix : focus();
  return around ? growBbox(bboxOf([around]), FIRST_REACH_M) : CONTINENTS;
}

const newRegion = (services) => ({
  name: '',
  bbox: firstBox(services),
  minZoom: 0,
  maxZoom: MAX_ZOOM,
  required: services.records.getState().regions.length === 0,
});

export function useRegionForm(id) {
  const { t } = useText();
  const services = useServices();
  const { records, device } = services;
  const dialogs = useDialogs();
  const all = useAppStore('records', (state) => state.regions);
  const others = useMemo(() => all.filter((region) => region.id !== id), [all, id]);

  const [initial] = useState(
    () => (id && records.getState().find('regions', id)) || newRegion(services),
  );
  const { control, setValue, handleSubmit, formState } = useSchemaForm(regionSchema, initial);
  const leave = useLeaveGuard(formState.isDirty);
  const area = useWatch({ control });
  const change = (field, value) => setValue(field, value, { shouldDirty: true });
  // Every device holds all required regions at once.
  const companions = area.required ? others.filter(({ required }) => required) : [];

  async function finish(write) {
    if (!(await dialogs.attempt(write))) return;
    device.haptics.success();
    leave();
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
    save: handleSubmit((fields) =>
      finish(() => records.getState().save('regions', { ...fields, id })),
    ),
    async remove() {
      const sure = await dialogs.confirm({
        title: t('regions.editor.deleteTitle', { name: initial.name }),
        message: t('regions.editor.deleteMessage'),
        confirmLabel: t('common.delete'),
        danger: true,
      });
      if (sure) await finish(() => records.getState().remove('regions', id));
    },
  };
}
