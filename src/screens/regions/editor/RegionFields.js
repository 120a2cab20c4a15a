import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';
import { useController } from 'react-hook-form';
import { Caption, Card, Choice, FormField, ToggleRow } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { RegionBudget } from './RegionBudget.js';

// Mapbox downloads whole bands of zooms, and these are where its bands end.
const DETAILS = [10, 14, 16];

export function RegionFields({ control, area, companions, onZoom }) {
  const { t } = useText();
  const required = useController({ control, name: 'required' }).field;
  const words = (kind, zoom) =>
    t([`regions.${kind}.zoom${zoom}`, `regions.${kind}.other`], { zoom });
  const details = sortBy(union(DETAILS, [area.maxZoom])).map((zoom) => ({
    value: zoom,
    label: words('detail', zoom),
  }));
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('regions.editor.name')}
        returnKeyType="done"
      />
      <RegionBudget area={area} companions={companions} />
      <Choice
        label={t('regions.editor.detail')}
        options={details}
        value={area.maxZoom}
        onChange={onZoom}
      />
      <Caption>{words('detailHint', area.maxZoom)}</Caption>
      <Card>
        <ToggleRow
          title={t('regions.editor.required')}
          subtitle={t('regions.editor.requiredHint')}
          value={required.value}
          onChange={required.onChange}
        />
      </Card>
    </>
  );
}
