import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';
import { useController } from 'react-hook-form';
import {
  Caption,
  Card,
  Choice,
  FormChoice,
  FormField,
  ToggleRow,
} from '../../../components/index.js';
import { useSettings, useText } from '../../../context/stores.js';
import { RegionBudget } from './RegionBudget.js';

// Mapbox downloads whole bands of zooms, and these are where its bands end.
const DETAILS = [10, 14, 16];
const MARGINS_M = { metric: [0, 1000, 2000, 5000], us: [0, 805, 1609, 4828] };

function MarginChoice({ control, marginM }) {
  const { t, format } = useText();
  const units = useSettings((settings) => settings.units);
  const options = sortBy(union(MARGINS_M[units], [marginM])).map((value) => ({
    value,
    label: value > 0 ? format.distance(value) : t('regions.editor.noMargin'),
  }));
  const label = t('regions.editor.margin');
  return <FormChoice control={control} name="marginM" label={label} options={options} />;
}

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
      {area.outline && <MarginChoice control={control} marginM={area.marginM} />}
      <Choice
        label={t('regions.editor.detail')}
        options={details}
        value={area.maxZoom}
        onChange={onZoom}
      />
      <Caption>{words('detailHint', area.maxZoom)}</Caption>
      <RegionBudget area={area} companions={companions} />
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
