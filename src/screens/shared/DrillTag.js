import { Tag } from '../../components/index.js';
import { useText } from '../../context/stores.js';

/** Says that an incident is a drill, if it is one. */
export function DrillTag({ incident }) {
  const { t } = useText();
  return incident?.drill ? <Tag tone="drill" icon="barbell" label={t('drill')} /> : null;
}
