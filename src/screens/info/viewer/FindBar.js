import { useCallback } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { MIME } from '../../../../domain/library/fileTypes.js';
import { IconButton, layouts, SearchField, space, useLoaded } from '../../../components/index.js';
import { useDocumentSearchActions, useText } from '../../../context/stores.js';
import { Snippet } from '../../shared/documents/Snippet.js';
import { SpotPreview } from '../../shared/documents/SpotPreview.js';
import { useLibrarySearch } from '../../shared/documents/useLibrarySearch.js';

const PREVIEW = 44;

function describe({ typed, busy, error, stops, current, similar }, ringed, { t, format }) {
  if (!typed.trim()) return t('viewer.findHint');
  if (busy) return t('search.searching');
  if (error) return format.error(error);
  if (stops.length === 0) return t('viewer.noHits');
  const counts = { number: current?.number, count: stops.length };
  const hit = ringed && current?.box ? 'viewer.hitOf' : 'viewer.unringedHitOf';
  const where = t(current ? hit : 'viewer.hitsElsewhere', counts);
  return similar ? t('viewer.similar', { where }) : where;
}

function useSnippet(document, query, page) {
  const found = useLibrarySearch(query, document);
  const { snippetOn } = useDocumentSearchActions();
  const load = useCallback(
    () => (found?.pages.includes(page) ? snippetOn(document, page, found.finders) : null),
    [snippetOn, document, page, found],
  );
  return useLoaded(load, { keepLast: `${page} ${found?.query}` }).value;
}

/** Searches the open document, and steps from hit to hit. */
export function FindBar({ document, mime, previewPath, finding }) {
  const text = useText();
  const { t } = text;
  const { typed, current } = finding;
  const snippet = useSnippet(document, finding.query, current?.page);
  const runs = current && !finding.busy ? snippet?.runs : undefined;
  const ringed = mime !== MIME.pdf || Boolean(finding.ringedPath);

  const stepper = (icon, label, to) => (
    <IconButton
      repeats
      icon={icon}
      label={label}
      variant="secondary"
      disabled={!to || to === current}
      onPress={() => {
        Keyboard.dismiss();
        finding.stepTo(to);
      }}
    />
  );
  return (
    <View style={styles.bar}>
      <View style={layouts.line}>
        <SearchField
          label={t('viewer.findField')}
          value={typed}
          onChangeText={finding.setTyped}
          onSubmitEditing={finding.submit}
          autoFocus={!typed}
          style={layouts.fill}
        />
        {stepper('chevron-up', t('viewer.previousHit'), finding.previous)}
        {stepper('chevron-down', t('viewer.nextHit'), finding.next)}
      </View>
      <View style={[layouts.line, styles.hit]}>
        {current?.box && <SpotPreview path={previewPath} spot={current} size={PREVIEW} />}
        <Snippet
          lead={describe(finding, ringed, text)}
          leadTone={typed ? 'plain' : 'muted'}
          runs={runs}
          aria-live="polite"
          style={layouts.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
  hit: { minHeight: PREVIEW },
});
