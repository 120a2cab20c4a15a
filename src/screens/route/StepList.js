import { Card, Row, Text } from '../../components/index.js';
import { useGuidance } from '../../context/stores.js';
import { useText } from '../../context/text.js';
import { actionOf, roadOf, shownDistance } from '../../services/route/wording.js';
import { ManeuverIcon } from './ManeuverIcon.js';

/** The maneuvers still to come, each with the distance from the one before. */
export function StepList() {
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
          subtitle={maneuver.type === 'arrive' ? to.title : roadOf(text, maneuver)}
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
