import { useState } from 'react';
import { isPlaced } from '../../../domain/situation/incident.js';
import { Button, Card, Notice, Row, Sheet, useDialogs } from '../../components/index.js';
import {
  useDevice,
  useGuidance,
  useGuidanceActions,
  usePosition,
  useText,
  useToolActions,
} from '../../context/stores.js';
import { incidentPlace } from '../../services/map/place.js';
import { hindranceOf, isSetting } from '../../stores/map/position.js';
import { useOpenIncidents } from '../shared/useOpenIncidents.js';

const MOST_INCIDENTS = 3;

/** Asks for what a route still lacks: a start when the device has no position, and a destination. */
export function StartSheet({ onStart, onClose }) {
  const { t } = useText();
  const toolActions = useToolActions();
  const to = useGuidance((state) => state.to);
  const located = usePosition(({ fix }) => Boolean(fix));
  const hindrance = usePosition(hindranceOf);
  const { location } = useDevice();
  const { attempt } = useDialogs();
  const open = useOpenIncidents().filter(isPlaced);
  const [origin, setOrigin] = useState(null);
  const { startFrom } = useGuidanceActions();
  const pick = (title) => toolActions.pickPoint({ title });

  async function chooseStart() {
    const place = await pick(t('route.startPoint'));
    if (!place) return;
    setOrigin(place);
    startFrom(place);
  }

  function goTo(place) {
    if (!place) return;
    onStart(place);
    if (origin && !located) startFrom(origin);
  }

  if (!located && !origin && (hindrance || to)) {
    return (
      <Sheet
        title={t(hindrance ? 'route.needsStart' : 'route.locating')}
        subtitle={to && t('route.to', { title: to.title })}
        onClose={onClose}
        footer={<Button icon="location" label={t('route.setStart')} onPress={chooseStart} />}
      >
        <Notice
          tone={hindrance ? 'warning' : 'muted'}
          icon="locate"
          message={t(hindrance ? `map.noPosition.${hindrance}` : 'route.noFixYet')}
        >
          {hindrance && isSetting(hindrance) && (
            <Button
              variant="secondary"
              label={t('map.noPosition.settings')}
              onPress={() => attempt(() => location.openSettings(hindrance))}
            />
          )}
        </Notice>
      </Sheet>
    );
  }

  const chooseDestination = async () => goTo(await pick(t('route.destination')));
  return (
    <Sheet
      title={t('route.whereTo')}
      subtitle={origin ? t('route.from', { title: origin.title }) : t('route.fromHere')}
      onClose={onClose}
      footer={
        <Button icon="search" label={t('route.chooseDestination')} onPress={chooseDestination} />
      }
    >
      {open.length > 0 && (
        <Card title={t('route.openIncidents')}>
          {open.slice(0, MOST_INCIDENTS).map((one) => (
            <Row
              key={one.id}
              icon="flame"
              iconTone="danger"
              title={one.title}
              subtitle={one.address}
              onPress={() => goTo(incidentPlace(one))}
            />
          ))}
        </Card>
      )}
    </Sheet>
  );
}
