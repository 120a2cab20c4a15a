import { useCallback, useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { boxAround } from '../../../../domain/hazards/doors.js';
import { zonesOf } from '../../../../domain/hazmat/areas.js';
import { spill } from '../../../../domain/schemas/cordons.js';
import {
  useCameraActions,
  useDevice,
  useHazardViewActions,
  useWeatherFeed,
} from '../../../context/stores.js';
import { cordonOf, knownWind, newSpill, NO_WIND } from '../../../services/hazards/cordonForm.js';
import { keepsWind, windNear } from '../../../services/hazards/plumeForm.js';
import { useRecordForm } from '../../shared/useRecordForm.js';

const SETTLE_MS = 300;

/** The form of a saved cordon or a new one. The map shows the `cordon` that its values give. */
export function useCordonForm(start) {
  const { id } = start;
  const { clock } = useDevice();
  const { fit } = useCameraActions();
  const { setCordonDraft } = useHazardViewActions();
  const weather = useWeatherFeed((feed) => feed.data);
  const { control, setValue, dirty, news, save } = useRecordForm('cordons', id, {
    schema: spill,
    valuesOf: (saved) => (saved ? spill.parse(saved) : newSpill(start, weather, clock.now())),
    fieldsOf: cordonOf,
  });
  const values = useWatch({ control });
  const cordon = useMemo(() => cordonOf(values), [values]);
  const zones = useMemo(() => zonesOf(cordon), [cordon]);
  const fill = useCallback(
    (fields, shouldDirty = true) =>
      Object.entries(fields).forEach(([name, value]) => setValue(name, value, { shouldDirty })),
    [setValue],
  );

  const [followsWeather, setFollowsWeather] = useState(!id);
  const { lat, lon, windAt } = values;
  // The weather of the spill's place may arrive after the sheet has opened.
  useEffect(() => {
    const wind = knownWind(weather, { lat, lon }, clock.now());
    if (followsWeather && !windAt && wind.windAt) fill(wind, false);
  }, [followsWeather, weather, lat, lon, windAt, clock, fill]);

  useEffect(() => {
    setCordonDraft({ ...cordon, id });
    const timer = setTimeout(() => fit(boxAround(zones)), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [setCordonDraft, fit, cordon, zones, id]);
  useEffect(() => () => setCordonDraft(null), [setCordonDraft]);

  return {
    cordon,
    zones,
    weatherWind: windNear(weather, values),
    dirty,
    news,
    fill,
    setWind(fields) {
      setFollowsWeather(false);
      fill(fields);
    },
    moveTo(place) {
      fill({ lat: place.lat, lon: place.lon });
      if (keepsWind(values, place, weather)) return;
      fill(NO_WIND);
      setFollowsWeather(true);
    },
    save: (more) => save(values, more),
  };
}
