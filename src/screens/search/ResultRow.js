import { distanceM } from '../../../domain/geo.js';
import { Row, Text } from '../../components/index.js';
import { useText } from '../../context/stores.js';
import { recordLook } from '../../services/map/place.js';
import { placeOfResult } from '../../services/search/results.js';
import { PlaceIcon } from '../shared/places/PlaceIcon.js';

const ICONS = { address: 'home', street: 'trail-sign', coordinates: 'locate' };
const ICON_SIZE = 46;

function lookOf({ kind, record, locality }, text) {
  if (record) return recordLook(kind, record, text);
  return {
    icon: ICONS[kind],
    facts: [kind === 'coordinates' ? text.t('search.coordinates') : locality],
  };
}

export function ResultRow({ result, origin, onPress }) {
  const text = useText();
  const { t, format } = text;
  const { icon, picture, facts } = lookOf(result, text);
  return (
    <Row
      icon={icon}
      leading={picture && <PlaceIcon name={picture} size={ICON_SIZE} />}
      title={placeOfResult(result, t).title}
      tone={result.record?.status === 'defect' ? 'faint' : undefined}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={
        <Text variant="label" tone="muted">
          {format.distance(distanceM(origin, result))}
        </Text>
      }
      onPress={onPress}
    >
      {result.unknownNumber ? (
        <Text variant="label" tone="warning">
          {t('search.unknownNumber', { number: result.unknownNumber })}
        </Text>
      ) : null}
    </Row>
  );
}
