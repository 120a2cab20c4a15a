import { StyleSheet, View } from 'react-native';
import { useText } from '../context/stores.js';
import { IconButton } from './IconButton.js';
import { layouts } from './layouts.js';
import { Caption, Text } from './Text.js';
import { inLine, space, target } from './theme.js';

const LAST_WORDS = /^(.{8,}?[\s_-])(.{4,14})$/u;
const LAST_LETTERS = /^(.{16,})(.{10})$/u;

/** Gives way in its middle, since plans of one building differ only at the end: "… 1.OG". */
function CompactTitle({ title }) {
  const [, ...parts] = title.match(LAST_WORDS) ?? title.match(LAST_LETTERS) ?? [title, title];
  return (
    <View accessible role="heading" aria-label={title} style={styles.parts}>
      {parts.map((part, at) => (
        <Text key={at} variant="heading" tight numberOfLines={1} style={layouts.shrink}>
          {part.replace(/ $/, '\u00a0')}
        </Text>
      ))}
    </View>
  );
}

/** `brief` keeps the bar's height steady under a subtitle that changes. `compact` is for a document. */
export function TitleBar({ title, subtitle, onBack, actions, compact, brief = compact, style }) {
  const { t } = useText();
  return (
    <View style={[styles.bar, !onBack && styles.flush, style]}>
      {onBack && (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={() => onBack()} />
      )}
      <View style={layouts.fill}>
        {compact ? (
          <CompactTitle title={title} />
        ) : (
          <Text variant="title" role="heading" tight numberOfLines={2}>
            {title}
          </Text>
        )}
        {subtitle ? <Caption numberOfLines={brief ? 1 : 2}>{subtitle}</Caption> : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...inLine, minHeight: target.main, paddingLeft: space.xs, paddingRight: space.sm },
  parts: { flexDirection: 'row', flexWrap: 'wrap' },
  flush: { paddingLeft: space.md },
});
