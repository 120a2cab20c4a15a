import { StyleSheet } from 'react-native';
import {
  colors,
  floating,
  Icon,
  IconButton,
  inLine,
  layouts,
  radius,
  space,
  target,
  Text,
  Touchable,
} from '../../../components/index.js';
import { useText } from '../../../context/stores.js';

export function SearchButton({ brief, onPress }) {
  const { t } = useText();
  const label = `${t('search.title')}: ${t('search.hint')}`;
  if (brief)
    return <IconButton overMap icon="search" size={target.least} label={label} onPress={onPress} />;
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name="search" size={22} />
      <Text tone="muted" numberOfLines={1} style={layouts.shrink}>
        {t('search.hint')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...floating,
    ...inLine,
    flexGrow: 1,
    flexShrink: 1,
    minHeight: target.main,
    gap: space.gap,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
});
