import { Text } from '../../components/index.js';
import { useText } from '../../context/text.js';

export function Credit({ credit }) {
  const { t } = useText();
  return credit ? (
    <Text variant="caption" tone="muted">
      {t('hazards.credit', { credit })}
    </Text>
  ) : null;
}
