import { Notice } from '../../components/index.js';
import { useText } from '../../context/stores.js';

/** Tells the user of a form that somebody else has deleted its record, or changed the same field. */
export function RecordNews({ news }) {
  const { t } = useText();
  return news && <Notice icon="git-compare" message={t(`elsewhere.${news}`)} />;
}
