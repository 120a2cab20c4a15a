import { StyleSheet } from 'react-native';
import { Icon, pill, space, Text, Touchable } from '../../components/index.js';
import { useSettingsActions, useText } from '../../context/stores.js';

export function LanguageButton() {
  const { t, language } = useText();
  const { change } = useSettingsActions();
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
    ...pill,
    alignSelf: 'flex-end',
    marginTop: space.md,
    marginRight: space.sm,
    gap: 6,
    paddingHorizontal: space.md,
  },
});
