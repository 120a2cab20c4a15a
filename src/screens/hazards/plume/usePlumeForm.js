import { useCallback, useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { objectsByZone } from '../../../../domain/plumeExposure.js';
import { isStale } from '../../../../domain/hazards/freshness.js';
import { suggestStability } from '../../../../domain/hazards/stability.js';
import { inLanguage } from '../../../../domain/schemas/fields.js';
import { useCollection, useDevice, useText, useWeatherFeed } from '../../../context/stores.js';
import {
  formValuesOf,
  keepsWind,
  NO_WIND_VALUES,
  plumeFormSchema,
  runOf,
  windNear,
  windValues,
} from '../../../services/hazards/plumeForm.js';
import { useRecordForm } from '../../shared/useRecordForm.js';

/** The form, and the `run` that its values give, which is null while one of them is wrong. */
export function usePlumeForm(start) {
  const text = useText();
  const { units } = text;
  const { clock } = useDevice();
  const weather = useWeatherFeed((feed) => feed.data);
  const [now] = useState(() => clock.now());

  const suggest = useCallback(
    ({ lat, lon }, windSpeedMs) => {
      const near = windNear(weather, { lat, lon });
      const isFresh = near && !isStale('weather', near.windAt, now);
      const cloudPercent = isFresh ? weather.cloudPercent : null;
      return suggestStability({ lat, lon, now, windSpeedMs, cloudPercent });
    },
    [weather, now],
  );
  const fieldsOf = useCallback(
    (data) => runOf(data, units, (speed) => suggest(data, speed).stability),
    [units, suggest],
  );

  const schema = useMemo(() => plumeFormSchema(units), [units]);
  const form = useRecordForm('plumes', start.id, {
    schema,
    valuesOf: (saved) => formValuesOf(saved ?? { ...windNear(weather, start), ...start }, text),
    fieldsOf,
    mode: 'onChange',
  });
  const { control, formState, setValue, trigger, dirty, news, save } = form;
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
  const hasNoWind = !values.windSpeed && !values.windFrom && !values.windAt;
  const awaitsWind = hasNoWind && (!dirty || lat !== start.lat || lon !== start.lon);
  // Marks what is missing from the start, and takes the wind of weather that arrives late.
  useEffect(
    () => fill(awaitsWind && wind ? windValues(wind, text) : {}, false),
    [awaitsWind, fill, text, wind],
  );

  const { run, suggestion } = useMemo(() => {
    const { data } = schema.safeParse(inLanguage(schema, values, text));
    if (!data) return { run: null, suggestion: null };
    const result = fieldsOf(data);
    return { run: result, suggestion: suggest(result, result.windSpeedMs) };
  }, [schema, values, text, fieldsOf, suggest]);

  const objects = useCollection('objects');
  const zones = useMemo(() => run && objectsByZone(run, objects), [run, objects]);

  return {
    zones,
    control,
    values,
    fill,
    moveTo: (place) =>
      fill({
        lat: place.lat,
        lon: place.lon,
        ...(!keepsWind(values, place, weather) && NO_WIND_VALUES),
      }),
    run,
    suggestion,
    wind,
    windIsStale: Boolean(values.windAt) && isStale('weather', values.windAt, now),
    errors: formState.errors,
    dirty,
    news,
    save: (more) => save(schema.parse(inLanguage(schema, values, text)), more),
  };
}
