import { bboxOf, growBbox } from '../../../domain/geo.js';
import { isPlaced } from '../../../domain/situation/incident.js';
import {
  Button,
  ButtonRow,
  Card,
  IconButton,
  Sheet,
  Text,
  useNow,
} from '../../components/index.js';
import {
  useCameraActions,
  useHasRole,
  useIncident,
  useIncidentActions,
  useText,
  useToolActions,
} from '../../context/stores.js';
import { IncidentRow } from './IncidentRow.js';
import { useShowIncident } from './useShowIncident.js';
import { useByUrgency, useIsAssigned } from './triageHooks.js';

const MARGIN_M = 150;

/** The open incidents, most urgent first, to choose from. The tool `next` opens after creating one. */
export function ChooseIncident({ next, onChosen, onBack }) {
  const { t } = useText();
  const { openTool, closeTool } = useToolActions();
  const { active } = useIncident();
  const { activate } = useIncidentActions();
  const { fit } = useCameraActions();
  const open = useByUrgency();
  const placed = open.filter(isPlaced);
  const assigned = open.filter(useIsAssigned()).length;
  const now = useNow();
  const canCommand = useHasRole('commander');
  const showIncident = useShowIncident();

  function choose(incident) {
    activate(incident.id);
    showIncident(incident);
    onChosen?.();
  }

  function leave() {
    closeTool();
    activate(null);
  }

  const footer = (active || canCommand) && (
    <ButtonRow>
      {active && <Button variant="secondary" label={t('incident.none')} onPress={leave} />}
      {canCommand && (
        <Button
          icon="add"
          label={t('incident.new')}
          onPress={() => openTool('incidentEditor', { next })}
        />
      )}
    </ButtonRow>
  );
  return (
    <Sheet
      title={t('incident.chooseTitle')}
      subtitle={
        open.length > 1
          ? t('incident.tally', { waiting: open.length - assigned, assigned })
          : t('incident.chooseHint')
      }
      actions={
        placed.length > 1 && (
          <IconButton
            icon="scan"
            label={t('incident.frameAll')}
            onPress={() => fit(growBbox(bboxOf(placed), MARGIN_M))}
          />
        )
      }
      onBack={onBack}
      onClose={closeTool}
      footer={footer}
    >
      {open.length === 0 && <Text tone="muted">{t('incident.noneOf.active')}</Text>}
      <Card>
        {open.map((incident) => (
          <IncidentRow
            key={incident.id}
            incident={incident}
            now={now}
            onPress={() => choose(incident)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
