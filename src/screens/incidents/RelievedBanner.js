import { useBoard, useBoardActions, useRecord, useText } from '../../context/stores.js';
import { NewsBanner } from './NewsBanner.js';

/** Tells a commander that another has taken command. */
export function RelievedBanner() {
  const { t, format } = useText();
  const { acknowledgeRelief } = useBoardActions();
  const handover = useBoard(({ relievedBy }) => relievedBy);
  const incident = useRecord('incidents', handover?.incidentId);
  if (!handover || !incident) return null;
  const facts = { title: incident.title, time: format.time(handover.createdAt) };
  return (
    <NewsBanner
      name="relieved"
      icon="ribbon"
      title={t('board.relieved', { name: handover.name })}
      message={t('board.relievedHint', facts)}
      incident={incident}
      onDismiss={acknowledgeRelief}
    />
  );
}
