import { PRIORITIES } from '../../../domain/schemas/incidents.js';
import { priorityOf } from '../../../domain/situation/triage.js';
import { Card, Choice, ToggleRow } from '../../components/index.js';
import { useText } from '../../context/stores.js';
import { useChangeIncident } from './useChangeIncident.js';
import { useIsAssigned } from './triageHooks.js';

export function PriorityChoice(props) {
  const { t } = useText();
  const options = PRIORITIES.map((value) => ({ value, label: t(`priority.${value}`) }));
  return <Choice label={t('incident.priority')} options={options} {...props} />;
}

/** A commander sets an incident's priority, and whether it is assigned, with one tap each. */
export function Triage({ incident }) {
  const { t } = useText();
  const change = useChangeIncident(incident);
  const assigned = useIsAssigned()(incident);
  return (
    <>
      <PriorityChoice value={priorityOf(incident)} onChange={(priority) => change({ priority })} />
      {assigned === Boolean(incident.assigned) && (
        <Card>
          <ToggleRow
            icon="people"
            title={t('assignment.assigned')}
            subtitle={t('incident.assignedHint')}
            value={assigned}
            onChange={(value) => change({ assigned: value })}
          />
        </Card>
      )}
    </>
  );
}
