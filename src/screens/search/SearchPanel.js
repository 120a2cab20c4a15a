import { StatusBar } from 'expo-status-bar';
import { use, useEffect, useMemo, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { findMaterials } from '../../../domain/hazmat/findMaterials.js';
import {
  colors,
  floating,
  IconButton,
  inLine,
  layouts,
  radius,
  Scroller,
  SearchField,
  SheetCover,
  space,
  widths,
} from '../../components/index.js';
import { useAppearance } from '../../context/appearance.js';
import {
  useCameraActions,
  useSearchActions,
  useText,
  useToolActions,
} from '../../context/stores.js';
import { placeOfResult } from '../../services/search/results.js';
import { useMapMargins } from '../shared/map/useMapMargins.js';
import { MaterialResults } from './MaterialResults.js';
import { SearchResults } from './SearchResults.js';
import { useSearch } from './useSearch.js';

// A map link names its marker at the very end.
const LONGEST_LINK = 2000;
const MATERIALS_ABOVE_PLACES = 2;

/** Tells the map that a tool takes its whole height, so that the controls behind it go away. */
function useWholePanel() {
  const { report } = use(SheetCover);
  const { wide } = useAppearance();
  const { left } = useMapMargins();
  useEffect(() => {
    report?.({ whole: true, bottom: 0, left: wide ? left + widths.panel : 0 });
    return () => report?.(null);
  }, [report, wide, left]);
}

/**
 * Fills a phone's screen, and stands beside the map on a wide one. `onChoose` gets a place. With
 * `onMaterial`, it finds hazardous materials too.
 */
export function SearchPanel({ onChoose, onMaterial, withDocuments, onClose }) {
  const { t } = useText();
  const { wide } = useAppearance();
  const { top, bottom, left } = useMapMargins();
  const { remember } = useSearchActions();
  const [text, setText] = useState('');
  const found = useSearch(text);
  const findsMaterials = Boolean(onMaterial);
  const materials = useMemo(
    () => (findsMaterials ? findMaterials(text) : []),
    [findsMaterials, text],
  );
  const sure = materials.filter((material) => material.sure).slice(0, MATERIALS_ABOVE_PLACES);
  useWholePanel();

  function submit() {
    const [first] = found.results;
    // Bare digits are as likely a hydrant's number as a material's.
    if (sure.length && !(first && Number(text))) onMaterial(sure[0]);
    else if (text.trim() && first) choose(first);
  }

  function choose(result) {
    Keyboard.dismiss();
    remember(result);
    onChoose(placeOfResult(result, t));
  }

  const place = wide
    ? [styles.side, { marginTop: top, marginBottom: bottom, marginLeft: left }]
    : { paddingTop: top };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, wide ? styles.beside : styles.over]}
    >
      {!wide && <StatusBar style="light" />}
      <View style={[layouts.fill, place]}>
        <View style={styles.bar}>
          <IconButton icon="chevron-back" label={t('common.back')} onPress={() => onClose()} />
          <SearchField
            autoFocus
            maxLength={LONGEST_LINK}
            label={t('search.hint')}
            value={text}
            onChangeText={setText}
            onSubmitEditing={submit}
            style={layouts.fill}
          />
        </View>
        {found.results.length > 0 && sure.length > 0 && (
          <MaterialResults materials={sure} onChoose={onMaterial} />
        )}
        {!found.results.length && materials.length > 0 ? (
          <Scroller>
            <MaterialResults materials={materials} onChoose={onMaterial} />
          </Scroller>
        ) : (
          <SearchResults
            withDocuments={withDocuments}
            text={text.trim()}
            {...found}
            bottom={wide ? space.md : bottom}
            onChoose={choose}
          />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

export function SearchTool() {
  const { closeTool, openTool, peek } = useToolActions();
  const { setFollowing } = useCameraActions();
  function openPlace(place) {
    closeTool();
    setFollowing(false);
    peek('place', { place });
  }
  function openMaterial(found) {
    Keyboard.dismiss();
    openTool('cordon', { found });
  }
  return (
    <SearchPanel withDocuments onChoose={openPlace} onMaterial={openMaterial} onClose={closeTool} />
  );
}

const styles = StyleSheet.create({
  over: { backgroundColor: colors.background },
  beside: { pointerEvents: 'box-none' },
  side: {
    ...floating,
    width: widths.panel,
    paddingTop: space.gap,
    borderRadius: radius.sheet,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  bar: { ...inLine, paddingLeft: space.xs, paddingRight: space.md, paddingBottom: space.gap },
});
