import { Row } from '../../../components/index.js';
import { useText, useToolActions } from '../../../context/stores.js';

export function LookUpRow() {
  const { t } = useText();
  const { openTool } = useToolActions();
  return (
    <Row
      icon="flask"
      title={t('cordon.title')}
      subtitle={t('cordon.lookUp')}
      onPress={() => openTool('cordon')}
    />
  );
}
