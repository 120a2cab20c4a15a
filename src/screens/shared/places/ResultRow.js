import { distanceM } from '../../../../domain/geo.js';
import { Row, Text } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { lookOfResult, warningsOf } from '../../../services/search/looks.js';
import { placeOfResult } from '../../../services/search/results.js';
import { useReportMarker } from '../reports/useReporting.js';
import { STATUS_TONES } from './HydrantRow.js';
import { PlaceIcon } from './PlaceIcon.js';

const ICON_SIZE = 46;

/** A search result, or a candidate for an alarm's place, with its distance from `origin`. */
export function ResultRow({ result, origin, ...props }) {
  const text = useText();
  const { t, format } = text;
  const mark = useReportMarker();
  const record = mark(result.record);
  const { icon, picture, facts } = lookOfResult({ ...result, record }, text);
  return (
    <Row
      icon={icon}
      leading={picture && <PlaceIcon name={picture} size={ICON_SIZE} />}
      title={placeOfResult(result, t).title}
      tone={STATUS_TONES[record?.status]}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={
        <Text variant="label" tone="muted">
          {format.distance(distanceM(origin, result))}
        </Text>
      }
      {...props}
    >
      {warningsOf(result, t).map((warning) => (
        <Text key={warning} variant="label" tone="warning" numberOfLines={3}>
          {warning}
        </Text>
      ))}
    </Row>
  );
}
