import { View } from 'react-native';
import { isPlaced, needsPlace } from '../../../domain/situation/incident.js';
import { priorityOf } from '../../../domain/situation/triage.js';
import { layouts, Tag } from '../../components/index.js';
import { useText } from '../../context/stores.js';
import { DrillTag } from '../shared/DrillTag.js';
import { useIsAssigned } from './triageHooks.js';

const PRIORITY_LOOKS = {
  high: { tone: 'danger', icon: 'alert-circle' },
  low: { icon: 'arrow-down' },
};
const ASSIGNMENT_LOOKS = {
  waiting: { tone: 'warning', icon: 'hourglass' },
  assigned: { tone: 'ready', icon: 'checkmark' },
};

export function PlaceTag({ incident }) {
  const { t } = useText();
  const label = t(isPlaced(incident) ? 'incident.inDoubt' : 'incident.unplaced');
  return needsPlace(incident) && <Tag tone="warning" icon="help-circle" label={label} />;
}

/** How an incident stands, in words. Further tags go in as `children`. */
export function IncidentTags({ incident, children }) {
  const { t } = useText();
  const assignment = useIsAssigned()(incident) ? 'assigned' : 'waiting';
  const priority = priorityOf(incident);
  return (
    <View style={layouts.tags}>
      <DrillTag incident={incident} />
      {incident.status === 'active' && (
        <>
          {priority !== 'normal' && (
            <Tag {...PRIORITY_LOOKS[priority]} label={t(`priority.${priority}`)} />
          )}
          <Tag {...ASSIGNMENT_LOOKS[assignment]} label={t(`assignment.${assignment}`)} />
          <PlaceTag incident={incident} />
        </>
      )}
      {children}
    </View>
  );
}
