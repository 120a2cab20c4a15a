import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { CLOSURE_TEXT_MOST } from '../../../../domain/schemas/closures.js';
import { metresPerPoint } from '../../../../domain/viewport.js';
import {
  Button,
  FormChoice,
  FormField,
  Notice,
  Sheet,
  useDialogs,
} from '../../../components/index.js';
import {
  useCameraActions,
  useDevice,
  useIncident,
  useLayerSwitchActions,
  useNight,
  useText,
  useToolActions,
} from '../../../context/stores.js';
import {
  closureFields,
  closureInputs,
  closureValues,
  roadNamesAt,
  withTap,
} from '../../../services/route/closureForm.js';
import { closuresLayer } from '../../../services/route/obstaclesLayer.js';
import { useCloseGuard, useMapGestures } from '../../shared/map/toolHooks.js';
import { useMapLayer } from '../../shared/map/useMapLayer.js';
import { RecordNews } from '../../shared/RecordNews.js';
import { useRecordForm } from '../../shared/useRecordForm.js';
import { UntilSteps } from './UntilSteps.js';
import { useGraphs } from './useGraphs.js';

// How far a gloved finger may miss, in points.
const FINGER_REACH = 24;
const USUAL_HOURS = 24;

/** Closes the roads that are tapped, or changes the closure `id`. */
export function ClosureEditor({ id }) {
  const { t } = useText();
  const { clock, haptics } = useDevice();
  const dialogs = useDialogs();
  const night = useNight();
  const { view, moveTo } = useCameraActions();
  const { closeTool } = useToolActions();
  const { setLayer } = useLayerSwitchActions();
  const graphs = useGraphs(true);
  const activeId = useIncident(({ active }) => (active?.status === 'active' ? active.id : null));
  const [usual] = useState(() => ({
    incidentId: activeId,
    until: startOfHour(addHours(clock.now(), USUAL_HOURS)).toISOString(),
  }));
  const form = useRecordForm('closures', id, {
    schema: closureInputs(clock),
    valuesOf: (closure) => closureValues(closure, usual),
    fieldsOf: (values) => closureFields(graphs, values),
  });
  const { control, formState } = form;
  const [points, term, incidentId, until] = useWatch({
    control,
    name: ['points', 'term', 'incidentId', 'until'],
  });
  const change = (name, value) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  const { close } = useCloseGuard(form.dirty);

  const onPress = (at) =>
    dialogs.attempt(() => {
      change('points', withTap(graphs, points, at, FINGER_REACH * metresPerPoint(view())));
      haptics.tap();
      // The sheet grows with the first mark, and would cover it.
      if (points.length === 0) moveTo({ center: at });
    });
  useMapGestures({ onPress, onLongPress: onPress });
  const draft = useMemo(
    () => closuresLayer('closure-draft', [{ points }], graphs, night),
    [points, graphs, night],
  );
  useMapLayer('closure-draft', 'editing', draft);

  const submit = form.submit(() => {
    setLayer('closures', true);
    closeTool();
  });

  const terms = incidentId ? ['incident', 'date'] : ['date'];
  return (
    <Sheet
      title={t(id ? 'shape.closure' : 'closure.add')}
      subtitle={roadNamesAt(graphs, points) || t('closure.tapHint')}
      onClose={close}
      footer={
        points.length > 0 && (
          <Button
            icon="checkmark"
            label={t('common.save')}
            busy={formState.isSubmitting}
            onPress={submit}
          />
        )
      }
    >
      <RecordNews news={form.news} />
      {points.length > 0 && (
        <>
          <FormChoice
            control={control}
            name="term"
            hideLabel
            label={t('closure.howLong')}
            options={terms.map((value) => ({ value, label: t(`closure.term.${value}`) }))}
          />
          {term === 'date' && formState.errors.until && (
            <Notice tone="danger" message={formState.errors.until.message} />
          )}
          {term === 'date' && (
            <UntilSteps value={until} onChange={(time) => change('until', time)} />
          )}
          <FormField
            control={control}
            name="reason"
            label={t('closure.reason')}
            maxLength={CLOSURE_TEXT_MOST}
          />
        </>
      )}
    </Sheet>
  );
}
