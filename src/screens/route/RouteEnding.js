import { bearingDeg, distanceM } from '../../../domain/geo.js';
import { Button, Notice } from '../../components/index.js';
import { useGuidance, useGuidanceActions, useText } from '../../context/stores.js';
import { describeStop, shownDistance } from '../../services/route/wording.js';
import { ENDING_ICONS } from './ManeuverIcon.js';

/** Says why a route ends short of its destination, and offers to go on past an obstacle. */
export function RouteEnding() {
  const text = useText();
  const { route, to, status } = useGuidance();
  const { goOn } = useGuidanceActions();
  const end = route?.maneuvers.at(-1);
  if (!end?.ending || status === 'direct') return null;
  if (route.stop) {
    return (
      <Notice icon={ENDING_ICONS.stop} message={describeStop(text, route.stop)}>
        <Button variant="dark" icon="warning" label={text.t('route.stop.goOn')} onPress={goOn} />
      </Notice>
    );
  }
  const facts = {
    distance: shownDistance(text, distanceM(end, to)),
    compass: text.format.compass(bearingDeg(end, to)),
  };
  return (
    <Notice
      icon={ENDING_ICONS[end.ending]}
      message={text.t(`route.lastStretch.${end.ending}`, facts)}
    />
  );
}
