import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Button,
  FormField,
  inLine,
  layouts,
  Logo,
  Screen,
  space,
  Text,
} from '../../components/index.js';
import { useText } from '../../context/stores.js';
import { LanguageButton } from './LanguageButton.js';

const SHORT_BELOW = 720;

/** The page that stands before the map: the brand above a form. */
export function Gate({ subtitle, children }) {
  const short = useWindowDimensions().height < SHORT_BELOW;
  return (
    <Screen full>
      {/* Under the lock, the day map would keep the status bar dark. */}
      <StatusBar style="light" />
      <LanguageButton />
      <View style={[styles.column, !short && styles.lifted]}>
        <View style={[layouts.tight, !short && styles.roomy]}>
          <View style={short ? styles.beside : layouts.stack}>
            <Logo size={short ? 48 : 80} />
            <Text variant="display" role="heading">
              Cordon
            </Text>
          </View>
          <Text tone="muted" numberOfLines={3} style={styles.subtitle}>
            {subtitle}
          </Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}

/** The password field of a `form`, and the button that sends it. */
export function PasswordEntry({ form, label, onSubmit, autoFocus }) {
  const { t } = useText();
  return (
    <>
      <FormField
        cream
        secret
        autoFocus={autoFocus}
        control={form.control}
        name="password"
        label={t('auth.password')}
        icon="lock-closed-outline"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
      />
      <Button variant="dark" label={label} busy={form.formState.isSubmitting} onPress={onSubmit} />
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    gap: space.md,
  },
  lifted: { paddingBottom: 96 },
  roomy: { marginBottom: space.lg },
  beside: { ...inLine, gap: space.gap },
  subtitle: { fontSize: 18, lineHeight: 24 },
});
