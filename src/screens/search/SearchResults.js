import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { isLink } from '../../../domain/mapLink.js';
import {
  Button,
  CardSlice,
  CardStrip,
  EmptyState,
  layouts,
  LongList,
  Notice,
  Scroller,
  space,
} from '../../components/index.js';
import { useOnline, useSearchActions, useSearchIndex, useText } from '../../context/stores.js';
import { useLibrarySearch } from '../shared/documents/useLibrarySearch.js';
import { ResultRow } from '../shared/places/ResultRow.js';
import { FoundDocuments } from './FoundDocuments.js';

function Nothing({ text, busy }) {
  const { t } = useText();
  const online = useOnline();
  const noAddresses = useSearchIndex((search) => search.ready && !search.books.length);
  return (
    <Scroller contentContainerStyle={styles.margins}>
      {!text && (
        <EmptyState icon="search" title={t('search.introTitle')} message={t('search.intro')} />
      )}
      {text ? (
        <EmptyState
          icon="search"
          busy={busy}
          title={t(busy ? 'search.searching' : 'search.noResults')}
        />
      ) : null}
      {isLink(text) && <Notice message={t('search.linkWithoutPosition')} />}
      {noAddresses && !online && <Notice message={t('search.noAddresses')} />}
    </Scroller>
  );
}

export function SearchResults({ text, results, busy, origin, bottom, withDocuments, onChoose }) {
  const { t } = useText();
  const { forget } = useSearchActions();
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text]);
  // Documents wait for the places, which would otherwise push them from under a finger.
  const ready = useSearchIndex((search) => search.ready);
  const found = useLibrarySearch(withDocuments && ready && !isLink(text) ? text : '');
  const documents = found?.results.length > 0 && <FoundDocuments found={found} />;
  if (!results.length && documents) {
    return (
      <Scroller contentContainerStyle={[styles.margins, { paddingBottom: bottom }]}>
        {documents}
      </Scroller>
    );
  }
  if (!results.length) return <Nothing text={text} busy={busy} />;
  const title = t(text ? 'search.results' : 'search.recent');
  return (
    <View role="group" aria-label={title} style={[layouts.fill, styles.margins]}>
      <CardStrip title={title} />
      <LongList
        ref={list}
        data={results}

        contentContainerStyle={{ paddingBottom: bottom }}
        renderItem={({ item, index }) => (
          <CardSlice last={index === results.length - 1}>
            <ResultRow result={item} origin={origin} onPress={() => onChoose(item)} />
          </CardSlice>
        )}
        ListFooterComponent={
          text ? (
            <View style={styles.below}>{documents}</View>
          ) : (
            <Button variant="bare" label={t('search.clearRecent')} onPress={() => forget()} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: space.md },
  below: { paddingTop: space.gap },
});
