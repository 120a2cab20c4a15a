import { useEffect } from 'react';
import { bboxOf, growBbox } from '../../../domain/geo.js';
import { Button, Sheet } from '../../components/index.js';
import { useCameraActions, useGuidance } from '../../context/stores.js';
import { useText } from '../../context/text.js';
import { Scene } from '../shared/places/Scene.js';
import { HazardWarnings } from './HazardWarnings.js';
import { LastStretch } from './LastStretch.js';

const SURROUNDINGS_M = 150;
const HOUSES_SHOW_FROM = 15;

/** What a crew needs as it gets off: the plans of the place, and water. */
export function ArrivedSheet({ onClose }) {
  const { t } = useText();
  const to = useGuidance((guidance) => guidance.to);
  const { fit } = useCameraActions();
  useEffect(() => {
    fit(growBbox(bboxOf([to]), SURROUNDINGS_M), { minZoom: HOUSES_SHOW_FROM });
  }, [fit, to]);

  return (
    <Sheet
      title={t('route.arrived')}
      subtitle={to.title}
      footer={<Button icon="checkmark" label={t('common.done')} onPress={onClose} />}
    >
      <HazardWarnings />
      <LastStretch />
      <Scene lat={to.lat} lon={to.lon} />
    </Sheet>
  );
}
