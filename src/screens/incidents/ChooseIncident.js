import { Button, ButtonRow, Card, Sheet, Text, useNow } from '../../components/index.js';
import {
  useHasRole,
  useIncident,
  useIncidentActions,
  useText,
  useToolActions,
} from '../../context/stores.js';
import { useOpenIncidents } from '../shared/useOpenIncidents.js';
import { IncidentRow } from './IncidentRow.js';
import { useShowIncident } from './useShowIncident.js';

/** Chooses this device's active incident. The tool `next` opens after creating one. */
export function ChooseIncident({ next, onChosen }) {
  const { t } = useText();
  const { openTool, closeTool } = useToolActions();
  const { active } = useIncident();
  const { activate } = useIncidentActions();
  const open = useOpenIncidents();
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
      subtitle={t('incident.chooseHint')}
      onBack={onChosen}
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
