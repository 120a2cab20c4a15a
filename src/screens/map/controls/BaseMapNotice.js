import { floating, Notice, Touchable } from '../../../components/index.js';
import { useText } from '../../../context/text.js';

/** Says why the ground is plain. */
export function BaseMapNotice({ reason, retry }) {
  const { t } = useText();
  const notice = <Notice icon="map" message={t(`map.noBaseMap.${reason}`)} style={floating} />;
  return reason === 'notSetUp' ? notice : <Touchable onPress={retry}>{notice}</Touchable>;
}
