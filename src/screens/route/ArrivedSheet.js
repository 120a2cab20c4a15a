import { useEffect } from 'react';
import { bboxOf, growBbox } from '../../../domain/geo.js';
import { OBJECT_WITHIN_M } from '../../../domain/situation/incident.js';
import { Button, Card, Sheet } from '../../components/index.js';
import { useAppStore, useServices } from '../../context/services.js';
import { useText } from '../../context/text.js';
import { PlanRows } from '../info/PlanRows.js';
import { NearestHydrants } from '../map/place/NearestHydrants.js';
import { HazardWarnings } from './HazardWarnings.js';
import { LastStretch } from './LastStretch.js';

const SURROUNDINGS_M = 150;

/** What a crew needs as it gets off: the plans of the place, and water. */
export function ArrivedSheet({ onClose }) {
  const { t } = useText();
  const { objectAt } = useServices().places.getState();
  const to = useAppStore('guidance', (guidance) => guidance.to);
  const object = useAppStore('records', () => objectAt(to, OBJECT_WITHIN_M));
  const fit = useAppStore('map', (map) => map.fit);
  useEffect(() => {
    fit(growBbox(bboxOf([to]), SURROUNDINGS_M));
  }, [fit, to]);

  return (
    <Sheet
      title={t('route.arrived')}
      subtitle={to.title}
      footer={<Button icon="checkmark" label={t('common.done')} onPress={onClose} />}
    >
      <HazardWarnings />
      <LastStretch />
      {object?.documentIds.length > 0 && (
        <Card>
          <PlanRows documentIds={object.documentIds} />
        </Card>
      )}
      <NearestHydrants point={to} />
    </Sheet>
  );
}
