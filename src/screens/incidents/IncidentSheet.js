import { useEffect } from 'react';
import { isPlaced, locationOf, needsPlace } from '../../../domain/situation/incident.js';
import { Button, Card, IconButton, Row, Sheet } from '../../components/index.js';
import {
  useHasRole,
  useIncident,
  useIncidentActions,
  useText,
  useToolActions,
} from '../../context/stores.js';
import { incidentPlace } from '../../services/map/place.js';
import { Scene } from '../shared/places/Scene.js';
import { SceneHazards } from '../shared/preplan/Hazards.js';
import { ConflictNotice } from '../shared/ConflictNotice.js';
import { DispatchText } from '../shared/DispatchText.js';
import { SavedCordonRows } from '../shared/SavedCordonRows.js';
import { useCordons } from '../shared/useCordons.js';
import { Candidates } from './Candidates.js';
import { IncidentTags } from './IncidentTags.js';
import { Triage } from './Triage.js';
import { useChangeIncident } from './useChangeIncident.js';
import { IncidentBar } from './IncidentBar.js';
import { useShowIncident } from './useShowIncident.js';
import { useMark } from './triageHooks.js';

export function IncidentSheet({ incident, onSwitch }) {
  const { t } = useText();
  const { activate } = useIncidentActions();
  const chosen = useIncident(({ active }) => active?.id === incident.id);
  const { closeTool, openTool, peek, pickPoint } = useToolActions();
  const canCommand = useHasRole('commander');
  const change = useChangeIncident(incident);
  const mark = useMark(incident);
  const hasSpill = useCordons().length > 0;
  const { id, title, keyword, address, lat, lon } = incident;
  const placed = isPlaced(incident);
  const showIncident = useShowIncident();
  useEffect(() => showIncident({ lat, lon }), [showIncident, lat, lon]);

  async function setLocation() {
    const place = await pickPoint({
      title: address || title,
      ...(placed && { initial: { lat, lon } }),
    });
    if (place) await change(locationOf(place, incident));
  }

  const navigate = () => openTool('navigate', { to: incidentPlace(incident) });
  const main = placed
    ? { icon: 'navigate', caption: t('incident.navigate'), onPress: navigate }
    : canCommand && { icon: 'location', caption: t('incident.setLocation'), onPress: setLocation };
  const subtitle = [mark && t('incident.number', { mark }), keyword !== title && keyword];
  const triage = canCommand && <Triage incident={incident} />;
  return (
    <Sheet
      title={title}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      actions={<IconButton icon="list" label={t('incident.switch')} onPress={onSwitch} />}
      onClose={closeTool}
      footer={<IncidentBar incidentId={id} main={main} />}
    >
      {placed && <SceneHazards place={incident} />}
      <DispatchText incident={incident} />
      <IncidentTags incident={incident} />
      <ConflictNotice about={id} />
      {chosen && hasSpill && (
        <Card>
          <SavedCordonRows />
        </Card>
      )}
      {needsPlace(incident) && <Candidates incident={incident} />}
      {placed && incident.inDoubt && canCommand && (
        <Button
          variant="dark"
          icon="location"
          label={t('incident.setLocation')}
          onPress={setLocation}
        />
      )}
      {!chosen && (
        <>
          {triage}
          <Button
            variant="dark"
            icon="map"
            label={t('incident.workOn')}
            onPress={() => activate(id)}
          />
        </>
      )}
      {placed && <Scene incident={incident} />}
      {chosen && triage}
      {placed && chosen && (
        <Card>
          <Row
            icon="partly-sunny"
            title={t('hazards.layer.weather')}
            onPress={() => peek('weather', {}, { over: true })}
          />
          {canCommand && (
            <Row icon="cloud" title={t('hazards.layer.plume')} onPress={() => openTool('plume')} />
          )}
        </Card>
      )}
    </Sheet>
  );
}
