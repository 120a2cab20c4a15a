import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  IconButton,
  layouts,
  SearchField,
  space,
  Text,
  useLoaded,
} from '../../../components/index.js';
import { useDocumentSearchActions, useText } from '../../../context/stores.js';
import { useLibrarySearch } from '../../shared/documents/useLibrarySearch.js';
import { Snippet } from '../Snippet.js';

function describe(found, page, t) {
  if (!found) return t('viewer.findHint');
  const { pages, similar } = found;
  if (pages.length === 0) return t('viewer.noHits');
  const counts = { number: pages.indexOf(page) + 1, count: pages.length };
  const where = t(counts.number ? 'viewer.hitOf' : 'viewer.hitPages', counts);
  return similar ? t('viewer.similar', { where }) : where;
}

/** Searches the open document, and steps through the pages with hits. */
export function FindBar({ document, initialQuery = '', viewing: { page, goToPage } }) {
  const { t } = useText();
  const [query, setQuery] = useState(initialQuery);
  const found = useLibrarySearch(query, document);
  const pages = found?.pages ?? [];
  const { snippetOn } = useDocumentSearchActions();
  const { value: snippet } = useLoaded(
    useCallback(
      () => (found?.pages.includes(page) ? snippetOn(document, page, found.finders) : null),
      [snippetOn, document, page, found],
    ),
  );

  const next = pages.find((hit) => hit > page) ?? pages[0];
  const previous = pages.findLast((hit) => hit < page) ?? pages.at(-1);
  const showFirstHit = useEffectEvent(() => next && !pages.includes(page) && goToPage(next));
  useEffect(() => {
    showFirstHit();
  }, [found?.query]);

  const stepper = (icon, label, to) => (
    <IconButton
      repeats
      icon={icon}
      label={label}
      variant="secondary"
      disabled={!to || to === page}
      onPress={() => {
        Keyboard.dismiss();
        goToPage(to);
      }}
    />
  );
  return (
    <View style={styles.bar}>
      <View style={layouts.line}>
        <SearchField
          label={t('viewer.findField')}
          value={query}
          onChangeText={setQuery}
          autoFocus={!initialQuery}
          style={layouts.fill}
        />
        {stepper('chevron-up', t('viewer.previousHit'), previous)}
        {stepper('chevron-down', t('viewer.nextHit'), next)}
      </View>
      <Snippet runs={snippet?.runs} numberOfLines={1} aria-live="polite">
        <Text variant="label" tone={found ? 'plain' : 'muted'}>
          {describe(found, page, t)}
        </Text>
      </Snippet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
});
