import { distanceM } from '../../../domain/geo.js';
import { Row, Text } from '../../components/index.js';
import { useText } from '../../context/text.js';
import { hydrantIcon } from '../../services/map/placesLayer.js';
import { placeOfResult } from '../../services/search/results.js';
import { PlaceIcon } from '../map/place/PlaceIcon.js';

const ICONS = { address: 'home', street: 'trail-sign', coordinates: 'locate' };
const ICON_SIZE = 46;

function lookOf({ kind, record, locality }, { t, format }) {
  if (kind === 'object') {
    return {
      picture: `object-${record.type}`,
      facts: [t(`object.type.${record.type}`), record.address],
    };
  }
  if (kind === 'hydrant') {
    const flow = record.flowLpm && format.flow(record.flowLpm);
    return { picture: hydrantIcon(record), facts: [t(`hydrant.status.${record.status}`), flow] };
  }
  return {
    icon: ICONS[kind],
    facts: [kind === 'coordinates' ? t('search.coordinates') : locality],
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
