import { Row } from '../../../components/index.js';
import { useText, useToolActions } from '../../../context/stores.js';
import { MaterialRow } from '../../shared/MaterialRow.js';
import { useCordons } from './useCordons.js';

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

export function SavedCordonRows() {
  const { openTool } = useToolActions();
  return useCordons().map((cordon) => (
    <MaterialRow
      key={cordon.id}
      found={cordon}
      onPress={() => openTool('cordon', { id: cordon.id })}
    />
  ));
}
