import { INCIDENT_PARTS } from '../../../domain/collections.js';
import { Notice } from '../../components/index.js';
import {
  useIncident,
  useIncidentActions,
  useRecords,
  useSession,
  useText,
} from '../../context/stores.js';
import { NewsBanner } from './NewsBanner.js';

function Closing({ incident }) {
  const { id, title, closedAt, updatedAt } = incident;
  const { t, format } = useText();
  const { acknowledgeClosing } = useIncidentActions();
  const userId = useSession(({ user }) => user?.id);
  const at = closedAt ?? updatedAt;
  const isLate = (part) =>
    part.incidentId === id && part.updatedBy === userId && part.updatedAt > at;
  const count = useRecords(
    (records) => INCIDENT_PARTS.flatMap((name) => records[name].filter(isLate)).length,
  );
  return (
    <NewsBanner
      name="closed"
      icon="checkmark-done"
      title={t('elsewhere.closedTitle', { title })}
      message={t('elsewhere.closedMessage', { time: format.dateTime(at) })}
      incident={incident}
      onDismiss={acknowledgeClosing}
    >
      {count > 0 && <Notice message={t('elsewhere.lateWork', { count })} />}
    </NewsBanner>
  );
}

/** Says that the incident which this device worked on was closed on another, until it is dismissed. */
export function ClosedBanner() {
  const incident = useIncident(({ closedElsewhere }) => closedElsewhere);
  return incident && <Closing incident={incident} />;
}
