import { StyleSheet } from 'react-native';
import { colors, floating, Icon, radius, space, Text, Touchable } from '../../components/index.js';
import { useAppStore } from '../../context/services.js';
import { useText } from '../../context/text.js';

export function LanguageButton() {
  const { t, language } = useText();
  const change = useAppStore('settings', (settings) => settings.change);
  return (
    <Touchable
      label={t('auth.switchLanguage')}
      onPress={() => change({ language: language === 'en' ? 'de' : 'en' })}
      style={styles.button}
    >
      <Icon name="language" size={18} />
      <Text variant="strong">{language.toUpperCase()}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...floating,
    alignSelf: 'flex-end',
    marginTop: space.md,
    marginRight: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
});
