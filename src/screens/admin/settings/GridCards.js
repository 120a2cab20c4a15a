import uniqBy from 'lodash/uniqBy.js';
import { useMemo, useState } from 'react';
import { bboxCenter } from '../../../../domain/geo.js';
import { gridsAt, gridWithCode } from '../../../../domain/gridChoices.js';
import { formatNationalGrid } from '../../../../domain/nationalGrid.js';
import { Button, Caption, Card, Field, Row, useLeaveGuard } from '../../../components/index.js';
import { useCollection, useSearchActions, useText } from '../../../context/stores.js';

const Option = ({ chosen, ...props }) => (
  <Row
    role="radio"
    aria-checked={chosen}
    selected={chosen}
    icon={chosen ? 'radio-button-on' : 'radio-button-off'}
    trailing={null}
    {...props}
  />
);

function OtherGridCard({ onChange }) {
  const { t } = useText();
  const [code, setCode] = useState('');
  const [refused, setRefused] = useState(null);
  useLeaveGuard(code !== '');
  async function choose() {
    const grid = gridWithCode(code);
    if (!grid) setRefused(code);
    else if (await onChange(grid)) setCode('');
  }
  return (
    <Card padded title={t('orgSettings.otherGrid')}>
      <Field
        label={t('orgSettings.code')}
        hint={t('orgSettings.codeHint')}
        error={refused === code ? t('orgSettings.unknownCode') : undefined}
        inputMode="numeric"
        maxLength={12}
        value={code}
        onChangeText={(typed) => {
          setRefused(null);
          setCode(typed);
        }}
        onSubmitEditing={choose}
      />
      <Button label={t('orgSettings.useCode')} onPress={choose} />
    </Card>
  );
}

/** The choice of the national grid. Each shows the first region's middle, to compare with a paper map. */
export function GridCards({ grid, onChange }) {
  const { t } = useText();
  const [region] = useCollection('regions');
  const { origin } = useSearchActions();
  const middle = useMemo(() => (region ? bboxCenter(region.bbox) : origin()), [region, origin]);
  const usual = useMemo(() => gridsAt(middle), [middle]);
  return (
    <>
      <Card title={t('orgSettings.grid')} role="radiogroup" aria-label={t('orgSettings.grid')}>
        <Option
          chosen={!grid}
          title={t('orgSettings.noGrid')}
          subtitle={t('orgSettings.noGridHint')}
          onPress={() => grid && onChange(null)}
        />
        {uniqBy(usual.concat(grid ?? []), 'epsg').map((one) => (
          <Option
            key={one.epsg}
            chosen={one.epsg === grid?.epsg}
            title={one.name}
            subtitle={t('orgSettings.example', {
              position: formatNationalGrid(middle, one) ?? '–',
            })}
            onPress={() => one.epsg !== grid?.epsg && onChange(one)}
          />
        ))}
      </Card>
      <Caption>{t('orgSettings.gridHint')}</Caption>
      <OtherGridCard onChange={onChange} />
    </>
  );
}
