import { Notice } from '../../components/index.js';
import { useGuidance, useText } from '../../context/stores.js';
import { lastStretchOf, shownDistance } from '../../services/route/wording.js';

/** Says so when the road that the vehicle can use ends short of the destination. */
export function LastStretch() {
  const text = useText();
  const { route, to } = useGuidance();
  const stretch = route && lastStretchOf(route, to);
  if (!stretch) return null;
  const facts = {
    distance: shownDistance(text, stretch.metres),
    compass: text.format.compass(stretch.degrees),
  };
  return <Notice icon="walk" message={text.t('route.lastStretch', facts)} />;
}
