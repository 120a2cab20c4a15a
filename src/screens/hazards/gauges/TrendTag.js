import { Tag } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';

const ICONS = { rising: 'arrow-up', falling: 'arrow-down', steady: 'arrow-forward' };

export function TrendTag({ trend, style }) {
  const { t } = useText();
  return trend ? (
    <Tag tone="water" icon={ICONS[trend]} label={t(`gauges.trend.${trend}`)} style={style} />
  ) : null;
}
