import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Logo, Screen, space, Text } from '../../components/index.js';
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
        <View style={[styles.brand, !short && styles.roomy]}>
          <View style={short ? styles.beside : styles.above}>
            <Logo size={short ? 48 : 80} />
            <Text variant="display" role="heading">
              Cordon
            </Text>
          </View>
          <Text tone="muted" style={styles.subtitle}>
            {subtitle}
          </Text>
        </View>
        {children}
      </View>
    </Screen>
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
  brand: { gap: space.xs },
  roomy: { marginBottom: space.lg },
  above: { gap: space.gap },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  subtitle: { fontSize: 18, lineHeight: 24 },
});
