import { aeglMgM3, GASES } from '../../../../domain/hazards/gases.js';
import { Caption } from '../../../components/index.js';
import { useText } from '../../../context/stores.js';
import { LIMIT_FIELDS } from '../../../services/hazards/plumeForm.js';
import { FieldRow, NumberField } from './NumberFields.js';

export function LimitsPage({ form }) {
  const { t, format } = useText();
  const { gas } = form.values;
  const list = (levels) => levels.map((level) => format.number(level, 3)).join(' / ');
  return (
    <>
      <FieldRow>
        {LIMIT_FIELDS.map((name) => (
          <NumberField key={name} form={form} name={name} label={t(`plume.limit.${name}`)} />
        ))}
      </FieldRow>
      <Caption>
        {gas
          ? t('plume.aegl', {
              gas: t(`gas.${gas}`),
              ppm: list(GASES[gas].aeglPpm),
              mg: list(aeglMgM3(gas)),
            })
          : t('plume.noAegl')}
      </Caption>
    </>
  );
}
