import { createContext, use, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../context/appearance.js';
import { useText } from '../context/text.js';
import { IconButton } from './IconButton.js';
import { colors, floating, radius, space, widths } from './theme.js';
import { TitleBar } from './TitleBar.js';

/** The map provides a function here, to hear how much of it the sheet covers. */
export const SheetCover = createContext(() => {});

/** A tool over the map: at the bottom of a phone, at the side of a wide screen. */
export function Sheet({
  title,
  subtitle,
  actions,
  onBack,
  onClose,
  footer,
  scroll = true,
  children,
}) {
  const { t } = useText();
  const { wide } = useAppearance();
  const insets = useSafeAreaInsets();
  const reportCover = use(SheetCover);
  const [height, setHeight] = useState(0);
  const left = insets.left + space.gap;

  useEffect(() => {
    reportCover(wide ? { bottom: 0, left: left + widths.panel } : { bottom: height, left: 0 });
    return () => reportCover({ bottom: 0, left: 0 });
  }, [reportCover, wide, left, height]);

  const place = wide
    ? [styles.side, { left, bottom: insets.bottom + space.gap }]
    : [styles.bottom, { paddingBottom: insets.bottom + space.gap }];
  return (
    <View
      style={[styles.sheet, place]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {title ? (
        <TitleBar
          title={title}
          subtitle={subtitle}
          onBack={onBack}
          actions={
            <>
              {actions}
              {onClose && (
                <IconButton icon="close" label={t('common.close')} onPress={() => onClose()} />
              )}
            </>
          }
        />
      ) : null}
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, styles.shrink]}>{children}</View>
      )}
      {footer ? <View style={styles.body}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...floating,
    position: 'absolute',
    backgroundColor: colors.background,
    paddingVertical: space.gap,
    gap: space.sm,
  },
  bottom: {
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '62%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  side: { width: widths.panel, maxHeight: '80%', borderRadius: radius.sheet },
  body: { paddingHorizontal: space.md, gap: space.gap },
  shrink: { flexShrink: 1 },
});
