import { useMemo, useState } from 'react';
import { findMaterials } from '../../../../domain/hazmat/findMaterials.js';
import { Card, Notice, SearchField, Sheet, Text } from '../../../components/index.js';
import { useText, useToolActions } from '../../../context/stores.js';
import { MaterialRows } from '../../shared/MaterialRow.js';
import { SavedCordonRows } from '../../shared/SavedCordonRows.js';
import { useCordons } from '../../shared/useCordons.js';

export function MaterialSheet({ onChoose }) {
  const { t } = useText();
  const { closeTool } = useToolActions();
  const saved = useCordons();
  const [typed, setTyped] = useState('');
  const materials = useMemo(() => findMaterials(typed), [typed]);
  const missed = !materials.length && typed.trim().length >= 4;
  return (
    <Sheet tall title={t('cordon.title')} onClose={closeTool}>
      <SearchField
        autoFocus={!saved.length}
        label={t('cordon.field')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => materials[0]?.sure && onChoose(materials[0])}
      />
      {!typed && saved.length > 0 && (
        <Card title={t('cordon.ofIncident')}>
          <SavedCordonRows />
        </Card>
      )}
      {materials.length > 0 && (
        <Card>
          <MaterialRows materials={materials} onChoose={onChoose} />
        </Card>
      )}
      {missed && <Notice tone="muted" message={t('cordon.notListed')} />}
      {!missed && !materials.length && <Text tone="muted">{t('cordon.hint')}</Text>}
    </Sheet>
  );
}
