import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { objectsByZone } from '../../../../domain/plumeExposure.js';
import { isStale } from '../../../../domain/hazards/freshness.js';
import { suggestStability } from '../../../../domain/hazards/stability.js';
import { useSchemaForm } from '../../../components/index.js';
import { useCollection, useDevice, useText, useWeatherFeed } from '../../../context/stores.js';
import {
  formValuesOf,
  plumeFormSchema,
  runOf,
  windNear,
  windValues,
} from '../../../services/hazards/plumeForm.js';

/** The form, and the `run` that its values give, which is null while one of them is wrong. */
export function usePlumeForm(start) {
  const text = useText();
  const { units } = text;
  const { clock } = useDevice();
  const weather = useWeatherFeed((feed) => feed.data);
  const [now] = useState(() => clock.now());
  const [defaults] = useState(() => formValuesOf({ ...windNear(weather, start), ...start }, text));

  const schema = useMemo(() => plumeFormSchema(units), [units]);
  const { control, formState, setValue, trigger } = useSchemaForm(schema, defaults, {
    mode: 'onChange',
  });
  const values = useWatch({ control });
  const fill = useMemo(
    () =>
      (fields, shouldDirty = true) => {
        for (const [name, value] of Object.entries(fields)) setValue(name, value, { shouldDirty });
        trigger();
      },
    [setValue, trigger],
  );

  const { lat, lon } = values;
  const wind = useMemo(() => windNear(weather, { lat, lon }), [weather, lat, lon]);
  const awaitsWind = defaults.windSpeed === '' && !formState.isDirty && !values.windAt;
  // Marks what is missing from the start, and takes the wind of weather that arrives late.
  useEffect(
    () => fill(awaitsWind && wind ? windValues(wind, text) : {}, false),
    [awaitsWind, fill, text, wind],
  );

  const cloudPercent = wind && !isStale('weather', wind.windAt, now) ? weather.cloudPercent : null;
  const { run, suggestion } = useMemo(() => {
    const suggest = (windSpeedMs) => suggestStability({ lat, lon, now, windSpeedMs, cloudPercent });
    const { data } = schema.safeParse(values);
    if (!data) return { run: null, suggestion: null };
    const result = runOf(data, units, (speed) => suggest(speed).stability);
    return { run: result, suggestion: suggest(result.windSpeedMs) };
  }, [schema, values, units, lat, lon, now, cloudPercent]);

  const objects = useCollection('objects');
  const zones = useMemo(() => run && objectsByZone(run, objects), [run, objects]);

  return {
    zones,
    control,
    values,
    fill,
    run,
    suggestion,
    wind,
    windIsStale: Boolean(values.windAt) && isStale('weather', values.windAt, now),
    errors: formState.errors,
    dirty: formState.isDirty,
  };
}
