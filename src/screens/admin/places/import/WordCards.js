import sortBy from 'lodash/sortBy.js';
import { Card, Row } from '../../../../components/index.js';
import { useText } from '../../../../context/stores.js';
import { wordLabel } from './useCorrections.js';

const MOST_WORDS = 20;

/** How each of the file's words for a kind, status or type is understood, the unknown ones first. */
export function WordCards({ list, corrections }) {
  const { t } = useText();
  const worded = Object.entries(list.result.words).filter(([, words]) => words.length);
  return worded.map(([field, words]) => (
    <Card key={field} title={t(`lists.words.${field}`)}>
      {sortBy(words, ({ value }) => Boolean(value))
        .slice(0, MOST_WORDS)
        .map((entry) => (
          <Row
            key={entry.word}
            icon={entry.value ? 'checkmark-circle' : 'help-circle'}
            iconTone={entry.value ? 'ready' : 'warning'}
            title={entry.word}
            subtitle={entry.value ? wordLabel(t, field, entry.value) : t('lists.unknownWord')}
            onPress={() => corrections.word(field, entry)}
          />
        ))}
    </Card>
  ));
}
