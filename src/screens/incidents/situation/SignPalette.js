import chunk from 'lodash/chunk.js';
import times from 'lodash/times.js';
import { memo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { tacticalSymbol } from '../../../../domain/schemas/incidents.js';
import { SIGN_GROUPS } from '../../../../domain/situation/signs.js';
import { Button, Field, layouts, Sheet, space, useSave } from '../../../components/index.js';
import { useAppearance } from '../../../context/appearance.js';
import {
  useCameraActions,
  useDrafting,
  useDraftingActions,
  useSituationActions,
  useText,
  useToolActions,
} from '../../../context/stores.js';
import { labelFor } from '../../../stores/incidents/drafting.js';
import { useMapGestures } from '../../shared/map/toolHooks.js';
import { TILE_HEIGHT } from '../../shared/Sign.js';
import { useFleet } from '../../shared/useFleet.js';
import { Segment, Segments } from './Segments.js';
import { SignTile } from './SignTile.js';
import { useSelectAt } from './useSelection.js';

const COLUMNS = 4;
const GAP = 6;
const SWIPE = 48;
const TALL_FROM = 760;
const MOST_LETTERS = tacticalSymbol.shape.label.unwrap().maxLength;

/** The brigade's own vehicles come first, and bring their names as labels. */
const tilesOf = (group, fleet) => [
  ...(group === 'vehicles' ? fleet : []).map(({ id, symbolCode, name }) => ({
    id,
    code: symbolCode,
    name,
  })),
  ...SIGN_GROUPS[group].map((code) => ({ id: code, code })),
];

/** The signs come in pages and never scroll, so a drag in any direction picks one up. */
export const SignPalette = memo(function SignPalette({ onCarry }) {
  const { t } = useText();
  const cameraActions = useCameraActions();
  const toolActions = useToolActions();
  const { wide } = useAppearance();
  const tall = useWindowDimensions().height >= TALL_FROM;
  const save = useSave();
  const palette = useRef(null);
  const selectAt = useSelectAt();
  const sign = useDrafting((state) => state.sign);
  const label = useDrafting((state) => labelFor(state, state.sign));
  const { choose, place } = useDraftingActions();
  const { add } = useSituationActions();
  const fleet = useFleet();
  const [{ group, page }, setShown] = useState({ group: 'vehicles', page: 0 });

  const rowCount = tall ? (wide ? 4 : 2) : 1;
  const pages = chunk(chunk(tilesOf(group, fleet), COLUMNS), rowCount);
  const turnPage = (step) => setShown({ group, page: (page + step + pages.length) % pages.length });

  function put(id, at) {
    Keyboard.dismiss();
    const vehicle = fleet.find((one) => one.id === id);
    if (!vehicle) return save(() => place(id, at));
    const { symbolCode, name } = vehicle;
    return save(async () => {
      await add({ symbolCode, label: name, lat: at.lat, lon: at.lon });
      choose({ sign: null });
    });
  }

  // A drag that ends on the palette itself is a swipe to another page.
  const drop = (id, spot) =>
    palette.current.measureInWindow((left, top, width) => {
      const onMap = spot.y < top - space.md || spot.x > left + width + space.md;
      if (onMap) put(id, cameraActions.coordinateAt(spot));
      else if (Math.abs(spot.dx) > SWIPE) turnPage(-Math.sign(spot.dx));
    });

  const onPress = sign ? (at) => put(sign, at) : selectAt;
  useMapGestures({ onPress, onLongPress: onPress });

  const footer = (
    <View style={styles.row}>
      <Field
        hideLabel
        icon="pricetag-outline"
        label={t('draw.label')}
        placeholder={t('draw.label')}
        value={label}
        maxLength={MOST_LETTERS}
        autoCorrect={false}
        onChangeText={(typed) => choose({ label: typed })}
        style={layouts.fill}
      />
      {pages.length > 1 && (
        <Button
          repeats
          variant="secondary"
          label={`${page + 1}/${pages.length} ›`}
          aria-label={t('symbols.more', { page: page + 1, pages: pages.length })}
          onPress={() => turnPage(1)}
          style={styles.pager}
        />
      )}
      <Button label={t('common.done')} onPress={toolActions.closeTool} />
    </View>
  );
  return (
    <Sheet scroll={false} footer={footer}>
      <View ref={palette} collapsable={false}>
        <Segments label={t('symbols.groups')}>
          {Object.keys(SIGN_GROUPS).map((name) => (
            <Segment
              key={name}
              label={t(`symbols.group.${name}`)}
              caption={t(`symbols.group.${name}`).replace(' ', '\n')}
              chosen={name === group}
              onPress={() => setShown({ group: name, page: 0 })}
            />
          ))}
        </Segments>
      </View>
      <View
        role="radiogroup"
        aria-label={t(`symbols.group.${group}`)}
        style={[styles.grid, { height: rowCount * (TILE_HEIGHT + GAP) - GAP }]}
      >
        {pages[page % pages.length].map((tiles) => (
          <View key={tiles[0].id} style={styles.row}>
            {tiles.map(({ id, code, name }) => (
              <SignTile
                key={id}
                code={code}
                name={name}
                chosen={id === sign}
                onPress={() => choose({ sign: id === sign ? null : id })}
                onCarry={onCarry}
                onDrop={(spot) => drop(id, spot)}
              />
            ))}
            {times(COLUMNS - tiles.length, (nth) => (
              <View key={nth} style={layouts.fill} />
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
});

const styles = StyleSheet.create({
  grid: { gap: GAP },
  row: { flexDirection: 'row', gap: GAP },
  pager: { paddingHorizontal: space.gap },
});
