import { StyleSheet, View } from 'react-native';
import { useText } from '../context/stores.js';
import { IconButton } from './IconButton.js';
import { layouts } from './layouts.js';
import { Caption, Text } from './Text.js';
import { inLine, space, target } from './theme.js';

/** `compact` keeps the bar's height steady under a subtitle that changes. */
export function TitleBar({ title, subtitle, onBack, actions, compact, style }) {
  const { t } = useText();
  return (
    <View style={[styles.bar, !onBack && styles.flush, style]}>
      {onBack && (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={() => onBack()} />
      )}
      <View style={layouts.fill}>
        <Text variant={compact ? 'heading' : 'title'} role="heading" tight numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? <Caption numberOfLines={compact ? 1 : 2}>{subtitle}</Caption> : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...inLine, minHeight: target.main, paddingLeft: space.xs, paddingRight: space.sm },
  flush: { paddingLeft: space.md },
});
