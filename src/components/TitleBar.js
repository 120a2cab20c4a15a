import { StyleSheet, View } from 'react-native';
import { useText } from '../context/text.js';
import { IconButton } from './IconButton.js';
import { Text } from './Text.js';
import { space, target, TIGHT_FONT_SCALE } from './theme.js';

/** `compact` keeps the bar's height steady under a subtitle that changes. */
export function TitleBar({ title, subtitle, onBack, actions, compact, style }) {
  const { t } = useText();
  return (
    <View style={[styles.bar, !onBack && styles.flush, style]}>
      {onBack && (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={() => onBack()} />
      )}
      <View style={styles.texts}>
        <Text
          variant={compact ? 'heading' : 'title'}
          role="heading"
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={compact ? 1 : 2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: target.main,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  flush: { paddingLeft: space.md },
  texts: { flex: 1 },
});
