import { useState } from 'react';
import {
  Button,
  ButtonRow,
  Card,
  IconButton,
  Notice,
  Row,
  Sheet,
  Text,
  useNow,
} from '../../components/index.js';
import { useAppearance } from '../../context/appearance.js';
import {
  useCamera,
  useGuidance,
  useGuidanceActions,
  useOnline,
  useSettings,
  useSettingsActions,
  useText,
  useToolActions,
} from '../../context/stores.js';
import { actionOf, placeOf, shownDistance } from '../../services/route/wording.js';
import { MapTop } from '../shared/map/MapTop.js';
import {
  DestinationHazards,
  DestinationPlans,
  DestinationScene,
  DestinationText,
} from './Destination.js';
import { GuidanceBanner } from './GuidanceBanner.js';
import { HazardWarnings } from './HazardWarnings.js';
import { ManeuverIcon } from './ManeuverIcon.js';
import { RouteEnding } from './RouteEnding.js';
import { useRouteCamera } from './useRouteCamera.js';

/** The maneuvers still to come, each with the distance from the one before. */
function StepList() {
  const text = useText();
  const { route, progress, to } = useGuidance();
  const coming = route.maneuvers.slice(progress.next);
  return (
    <Card role="group" aria-label={text.t('route.steps')}>
      {coming.map((maneuver, i) => (
        <Row
          key={progress.next + i}
          leading={<ManeuverIcon maneuver={maneuver} size={36} />}
          title={actionOf(text, maneuver)}
          subtitle={placeOf(text, maneuver, to)}
          trailing={
            <Text variant="strong">
              {shownDistance(text, i === 0 ? progress.toNextM : maneuver.atM - coming[i - 1].atM)}
            </Text>
          }
        />
      ))}
    </Card>
  );
}

function useHeading() {
  const { t, format } = useText();
  const { route, progress, to, gpsLost } = useGuidance();
  const now = useNow();
  if (!progress) return { title: to.title, subtitle: to.address !== to.title && to.address };
  const { remainingS, remainingM } = progress;
  const eta = t('route.eta', { time: format.time(now + remainingS * 1000), title: to.title });
  return {
    title: `${format.duration(Math.max(60, remainingS))} · ${format.distance(Math.round(remainingM / 10) * 10)}`,
    // The time of arrival is not known without a position, or with roads for only part of the way.
    subtitle: gpsLost || route.beyond ? t('route.to', { title: to.title }) : eta,
  };
}

export function UnderWay({ onEnd }) {
  const { t } = useText();
  const { wide, small } = useAppearance();
  const toolActions = useToolActions();
  const { status, route, progress, from } = useGuidance();
  const { startFrom } = useGuidanceActions();
  const { muted } = useSettings();
  const { change } = useSettingsActions();
  const online = useOnline();
  const following = useCamera((state) => state.following);
  const { recenter, showAll } = useRouteCamera();
  const heading = useHeading();
  const atScene = ['near', 'halted'].includes(status);
  const [chosen, setChosen] = useState({});
  const list = atScene ? 'scene' : 'steps';
  // Where the road ends short of a large site, the crew gets off, and needs its plans at once.
  const listing = chosen[list] ?? (wide || (atScene && route?.maneuvers.at(-1).ending === 'road'));

  async function moveStart() {
    const place = await toolActions.pickPoint({ title: t('route.startPoint'), initial: from });
    if (place) startFrom(place);
  }

  const actions = (
    <>
      {from.live && (
        <IconButton
          icon={muted ? 'volume-mute' : 'volume-high'}
          tone={muted ? 'warning' : 'plain'}
          label={t(muted ? 'route.unmute' : 'route.mute')}
          onPress={() => change({ muted: !muted })}
        />
      )}
      <IconButton icon="scan" label={t('route.overview')} onPress={showAll} />
      {(progress || atScene) && (
        <IconButton
          icon="list"
          variant={listing ? 'secondary' : 'bare'}
          aria-expanded={listing}
          label={t(`route.${list}`)}
          onPress={() => setChosen({ ...chosen, [list]: !listing })}
        />
      )}
    </>
  );
  const footer = (
    <ButtonRow>
      {from.live ? (
        <Button
          icon="locate"
          variant={following ? 'secondary' : 'primary'}
          label={t('route.recenter')}
          onPress={recenter}
        />
      ) : (
        <Button
          icon="location"
          variant="secondary"
          label={t('route.moveStart')}
          onPress={moveStart}
        />
      )}
      <Button icon="close" variant="dark" label={t('route.end')} onPress={onEnd} />
    </ButtonRow>
  );

  return (
    <>
      <MapTop replace>
        <GuidanceBanner />
        <HazardWarnings />
      </MapTop>
      <Sheet {...heading} brief={small} actions={actions} footer={footer}>
        {status === 'direct' && (
          <Notice
            tone="muted"
            message={t(online && !route ? 'route.noRoad' : 'route.noRoadHere')}
          />
        )}
        <RouteEnding />
        {atScene && <DestinationHazards />}
        <DestinationText />
        {!(listing && atScene) && <DestinationPlans />}
        {listing && progress && <StepList />}
        {listing && atScene && <DestinationScene />}
      </Sheet>
    </>
  );
}
