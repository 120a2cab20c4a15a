import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { isPlaced, locationOf, summaryOf } from '../../../domain/situation/incident.js';
import {
  Button,
  ButtonRow,
  Card,
  IconButton,
  Notice,
  Row,
  Sheet,
  useSave,
} from '../../components/index.js';
import { useHasRole, useIncidentActions, useText, useToolActions } from '../../context/stores.js';
import { incidentPlace } from '../../services/map/place.js';
import { Scene } from '../shared/places/Scene.js';
import { ConflictNotice } from '../shared/ConflictNotice.js';
import { useShowIncident } from './useShowIncident.js';

export function IncidentSheet({ incident, onSwitch }) {
  const { t } = useText();
  const incidentActions = useIncidentActions();
  const { closeTool, openTool, peek, pickPoint } = useToolActions();
  const navigation = useNavigation();
  const canCommand = useHasRole('commander');
  const save = useSave();
  const { id, title, address, lat, lon } = incident;
  const placed = isPlaced(incident);
  const showIncident = useShowIncident();
  useEffect(() => showIncident({ lat, lon }), [showIncident, lat, lon]);

  async function setLocation() {
    const place = await pickPoint({ title: address || title });
    if (!place) return;
    // What dispatch said of the place stays, since it may name a gate or a floor.
    const location = { ...locationOf(place), ...(address && { address }) };
    await save(() => incidentActions.change(id, { ...location, seen: incident }));
  }

  const navigate = () => openTool('navigate', { to: incidentPlace(incident) });
  const footer = (
    <ButtonRow>
      {placed && <Button icon="navigate" label={t('incident.navigate')} onPress={navigate} />}
      {!placed && canCommand && (
        <Button icon="locate" label={t('incident.setLocation')} onPress={setLocation} />
      )}
      <Button
        variant="secondary"
        icon="reader-outline"
        label={t('incident.details')}
        onPress={() => navigation.navigate('Incident', { id })}
      />
    </ButtonRow>
  );
  return (
    <Sheet
      title={title}
      subtitle={summaryOf(incident)}
      actions={
        <IconButton icon="swap-horizontal" label={t('incident.switch')} onPress={onSwitch} />
      }
      onClose={closeTool}
      footer={footer}
    >
      <ConflictNotice about={id} />
      {placed ? <Scene lat={lat} lon={lon} /> : <Notice message={t('incident.unplacedHint')} />}
      {placed && (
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
