import { createContext, use, useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../context/appearance.js';
import { useText } from '../context/stores.js';
import { IconButton } from './IconButton.js';
import { layouts } from './layouts.js';
import { Scroller } from './Scroller.js';
import { SheetHandle } from './SheetHandle.js';
import { colors, floating, radius, space, widths } from './theme.js';
import { TitleBar } from './TitleBar.js';

/** From the map: where its top bar ends, and `report`, to hear how much of it the sheet covers. */
export const SheetCover = createContext({ top: 0, report: null });

const SIZES = ['folded', 'open', 'tall'];
const OPEN_SHARE = 0.6;
const LEAST_MAP = 160;

/**
 * A tool over the map: at the bottom of a phone, at the side of a wide screen. Its handle folds it
 * down to its title and footer, or pulls it up over the map. `tall` starts it pulled up, and
 * `roomy` lets it take all but a strip of the map.
 */
export function Sheet({
  title,
  subtitle,
  actions,
  onBack,
  onClose,
  footer,
  scroll = true,
  tall,
  roomy,
  children,
}) {
  const { t } = useText();
  const { wide } = useAppearance();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const { top, report } = use(SheetCover);
  const [height, setHeight] = useState(0);
  const [size, setSize] = useState(tall ? 'tall' : 'open');
  const left = insets.left + space.gap;
  const openHeight = Math.max(
    OPEN_SHARE * window.height + insets.bottom,
    roomy ? window.height - top - LEAST_MAP : 0,
  );
  const folded = size === 'folded' && !wide;

  useEffect(() => {
    report?.(wide ? { bottom: 0, left: left + widths.panel } : { bottom: height, left: 0 });
    return () => report?.(null);
  }, [report, wide, left, height]);

  const place = wide
    ? [
        styles.side,
        { marginTop: top + space.sm, marginLeft: left, marginBottom: insets.bottom + space.gap },
      ]
    : [
        styles.bottom,
        { marginTop: insets.top + space.sm, paddingBottom: insets.bottom + space.gap },
        size !== 'tall' && { maxHeight: openHeight },
      ];
  const close = onClose && (
    <IconButton icon="close" label={t('common.close')} onPress={() => onClose()} />
  );
  const heading = title ? (
    <TitleBar
      title={title}
      subtitle={subtitle}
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
      <View
        style={[styles.sheet, place]}
        onLayout={({ nativeEvent: { layout } }) => layout.height && setHeight(layout.height)}
      >
        {wide ? (
          heading
        ) : (
          <SheetHandle
            folded={folded}
            onToggle={() => setSize(folded ? 'open' : 'folded')}
            onDrag={(step) => setSize(SIZES[SIZES.indexOf(size) + step] ?? size)}
          >
            {heading}
          </SheetHandle>
        )}
        {scroll ? (
          <Scroller style={folded && layouts.hidden} contentContainerStyle={styles.body}>
            {children}
          </Scroller>
        ) : (
          <View style={[styles.body, layouts.shrink, folded && layouts.hidden]}>{children}</View>
        )}
        {footer ? <View style={styles.body}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  area: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { ...floating, flexShrink: 1, backgroundColor: colors.background, gap: space.sm },
  bottom: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  side: { width: widths.panel, paddingVertical: space.gap, borderRadius: radius.sheet },
  body: { paddingHorizontal: space.md, gap: space.gap },
});
