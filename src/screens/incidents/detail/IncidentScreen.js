import { summaryOf } from '../../../../domain/situation/incident.js';
import { Screen } from '../../../components/index.js';
import { useRecord } from '../../../context/stores.js';
import { useText } from '../../../context/text.js';
import { IncidentDetail } from './IncidentDetail.js';

export function IncidentScreen({ route }) {
  const { t } = useText();
  const { id } = route.params;
  const incident = useRecord('incidents', id);
  return (
    <Screen
      title={incident?.title ?? t('shape.incident')}
      subtitle={incident && summaryOf(incident)}
      scroll={false}
    >
      <IncidentDetail key={id} id={id} />
    </Screen>
  );
}
