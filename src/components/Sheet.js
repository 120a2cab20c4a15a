import clamp from 'lodash/clamp.js';
import { createContext, use, useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../context/appearance.js';
import { useText } from '../context/stores.js';
import { IconButton } from './IconButton.js';
import { Hideable } from './Hideable.js';
import { layouts } from './layouts.js';
import { Scroller } from './Scroller.js';
import { SheetHandle } from './SheetHandle.js';
import { colors, floating, radius, space, target, widths } from './theme.js';
import { TitleBar } from './TitleBar.js';

/** From the map: where its top bar ends, and `report`, to hear how much of it the sheet covers. */
export const SheetCover = createContext({ top: 0, report: null });

const SIZES = ['folded', 'open', 'tall'];
const OPEN_SHARE = 0.6;
// A third of the smallest phone.
const LEAST_MAP = 214;

/** `[height, onLayout]`. A view under another sheet reports no height, and keeps its last. */
function useHeight() {
  const [height, setHeight] = useState(0);
  return [height, ({ nativeEvent: { layout } }) => layout.height && setHeight(layout.height)];
}

/**
 * A tool over the map: at the bottom of a phone, where it rests low enough to leave the map in view,
 * or at the side of a wide screen. Its handle folds it down to its title and footer, or pulls it up
 * over the map. A `tall` one, for a form, starts pulled up or, on a small phone, takes the top bar's
 * room. A `roomy` one shrinks the top bar to one row on any phone. A `broad` one takes up to half of
 * a wide screen.
 */
export function Sheet({
  title,
  subtitle,
  brief,
  actions,
  onBack,
  onClose,
  footer,
  scroll = true,
  tall,
  roomy,
  broad,
  children,
}) {
  const { t } = useText();
  const { wide, small } = useAppearance();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const { top, report } = use(SheetCover);
  const [height, measure] = useHeight();
  const [headHeight, measureHead] = useHeight();
  const [footHeight, measureFoot] = useHeight();
  const [size, setSize] = useState(tall && !small ? 'tall' : 'open');
  const left = insets.left + space.gap;
  const width = broad ? clamp(window.width / 2, widths.panel, widths.broad) : widths.panel;
  const bottom = insets.bottom + space.gap;
  // However much stands above the map, the title, the footer and one control stay in reach.
  const leastHeight = headHeight + target.least + space.md + (footer ? footHeight : 0) + bottom;
  const share = (tall || roomy ? 1 : OPEN_SHARE) * window.height + insets.bottom;
  const restHeight = Math.max(leastHeight, Math.min(share, window.height - top - LEAST_MAP));
  const folded = size === 'folded' && !wide;
  const hidesBar = Boolean(tall) && small;

  useEffect(() => {
    report?.(
      wide ? { bottom: 0, left: left + width } : { bottom: height, left: 0, hidesBar, roomy },
    );
    return () => report?.(null);
  }, [report, wide, left, width, height, hidesBar, roomy]);

  const place = wide
    ? [styles.side, { width, marginTop: top + space.sm, marginLeft: left, marginBottom: bottom }]
    : [
        styles.bottom,
        { marginTop: insets.top + space.sm, paddingBottom: bottom },
        size !== 'tall' && { maxHeight: restHeight },
      ];
  const close = onClose && (
    <IconButton icon="close" label={t('common.close')} onPress={() => onClose()} />
  );
  const heading = title ? (
    <TitleBar
      title={title}
      subtitle={subtitle}
      brief={brief}
      onBack={onBack}
      actions={
        <>
          {actions}
          {close}
        </>
      }
    />
  ) : null;

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.area]}>
      <View style={[styles.sheet, place]} onLayout={measure}>
        {wide ? (
          heading
        ) : (
          <SheetHandle
            folded={folded}
            onLayout={measureHead}
            onToggle={() => setSize(folded ? 'open' : 'folded')}
            onDrag={(step) => setSize(SIZES[SIZES.indexOf(size) + step] ?? size)}
          >
            {heading}
          </SheetHandle>
        )}
        {scroll ? (
          <Hideable as={Scroller} hidden={folded} contentContainerStyle={styles.body}>
            {children}
          </Hideable>
        ) : (
          <Hideable hidden={folded} style={[styles.body, layouts.shrink]}>
            {children}
          </Hideable>
        )}
        {footer ? (
          <View style={styles.body} onLayout={measureFoot}>
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  area: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { ...floating, flexShrink: 1, backgroundColor: colors.background, gap: space.sm },
  bottom: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  side: { paddingVertical: space.gap, borderRadius: radius.sheet },
  body: { paddingHorizontal: space.md, gap: space.gap },
});
