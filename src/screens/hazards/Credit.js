import { useState } from 'react';
import { Caption, Touchable } from '../../components/index.js';
import { useText } from '../../context/stores.js';

const FOLDED_FROM = 140;

/** Names where data comes from. A long licence notice unfolds on a tap. */
export function Credit({ credit }) {
  const { t } = useText();
  const [whole, setWhole] = useState(false);
  if (!credit) return null;
  const long = credit.length >= FOLDED_FROM;
  const words = (
    <Caption numberOfLines={long && !whole ? 3 : undefined}>
      {t('hazards.credit', { credit })}
    </Caption>
  );
  if (!long) return words;
  return (
    <Touchable aria-expanded={whole} onPress={() => setWhole(!whole)}>
      {words}
    </Touchable>
  );
}
