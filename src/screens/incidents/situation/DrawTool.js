import { drawingText } from '../../../../domain/schemas/incidents.js';
import { describeMeasure } from '../../../../domain/situation/measures.js';
import { geometryFor } from '../../../../domain/situation/shapes.js';
import { Button, ButtonRow, Sheet, useDialogs } from '../../../components/index.js';
import {
  useDevice,
  useDrafting,
  useDraftingActions,
  useSituation,
  useText,
  useToolActions,
} from '../../../context/stores.js';
import { canFinish } from '../../../stores/incidents/drafting.js';
import { useMapGestures } from '../../shared/map/toolHooks.js';
import { useEdit } from '../../shared/useEdit.js';
import { NeedsIncident } from '../NeedsIncident.js';
import { describeHoses } from './describeHoses.js';
import { InkRow } from './InkRow.js';
import { ModeBar } from './ModeBar.js';
import { RadiusRow } from './RadiusRow.js';
import { useSelectAt } from './useSelection.js';
import { Workbench } from './Workbench.js';

function DrawSheet() {
  const { t } = useText();
  const device = useDevice();
  const toolActions = useToolActions();
  const dialogs = useDialogs();
  const edit = useEdit();
  const incidentId = useSituation((situation) => situation.incidentId);
  const selectAt = useSelectAt();
  const { mode, draft, radiusM, color: ink } = useDrafting();
  const {
    choose,
    setMode,
    draw,
    drawCircle,
    addVertex: addToDraft,
    dropDraft,
    finish,
  } = useDraftingActions();
  const drafting = draft.points.length > 0;

  function write(at) {
    const label = t('shape.text');
    return dialogs.prompt({
      title: label,
      label,
      hideLabel: true,
      schema: drawingText.min(1),
      // The incident may be closed, and so no longer active, by the time the text is typed.
      save: (text) => edit(() => draw('text', [at], { text, incidentId }), { incidentId }),
    });
  }

  function addVertex(at) {
    device.haptics.tap();
    addToDraft(at);
  }

  const taps = {
    select: selectAt,
    freehand: selectAt,
    text: write,
    circle: (at) => edit(() => drawCircle(at)),
  };
  const onPress = taps[mode] ?? addVertex;
  // While a shape is being drawn, a long press selects nothing: it is usually the start of a pan.
  useMapGestures({ onPress, onLongPress: drafting ? undefined : selectAt });

  const footer = drafting ? (
    <ButtonRow>
      <Button variant="secondary" label={t('common.discard')} onPress={dropDraft} />
      <Button
        icon="checkmark"
        label={t('draw.finish')}
        disabled={!canFinish(draft)}
        onPress={() => edit(finish)}
      />
    </ButtonRow>
  ) : (
    <ButtonRow>
      <Button
        icon="move"
        variant={mode === 'select' ? 'primary' : 'dark'}
        role="radio"
        aria-checked={mode === 'select'}
        label={t('draw.mode.select')}
        onPress={() => setMode('select')}
      />
      <Button variant="secondary" label={t('common.done')} onPress={toolActions.closeTool} />
    </ButtonRow>
  );
  return (
    <Sheet footer={footer}>
      <ModeBar mode={mode} drafting={drafting} onChange={setMode} />
      {mode === 'circle' ? (
        <RadiusRow value={radiusM} onChange={(radiusM) => choose({ radiusM })} />
      ) : (
        <InkRow value={ink} onChange={(color) => choose({ color })} />
      )}
    </Sheet>
  );
}

export function DrawTool() {
  const text = useText();
  const { t, format } = text;
  const mode = useDrafting((state) => state.mode);
  const draft = useDrafting((state) => state.draft);
  const { kind, points } = draft;
  const shape = canFinish(draft) && { kind, geometry: geometryFor(kind, points) };
  const measure =
    shape &&
    [describeMeasure(shape, format), describeHoses(shape, text)].filter(Boolean).join(' · ');
  return (
    <NeedsIncident tool="draw">
      <Workbench hint={measure || t(`draw.hint.${mode}`)}>
        <DrawSheet />
      </Workbench>
    </NeedsIncident>
  );
}
