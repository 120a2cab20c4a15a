import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { cutMiddle } from '../../../domain/text.js';
import { layouts } from '../layouts.js';
import { Scroller } from '../Scroller.js';
import { Text } from '../Text.js';
import { centered, colors, floating, radius, space } from '../theme.js';
import { useBackButton } from '../useBackButton.js';

const LONG_TITLE = 56;

/** A tap beside the dialog does nothing: gloves brush the screen too often. */
export function Dialog({ title, message, footer, onDismiss, children }) {
  useBackButton(true, onDismiss);
  return (
    <SafeAreaView style={styles.scrim} accessibilityViewIsModal>
      <KeyboardAvoidingView behavior="padding" style={styles.center}>
        <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
          <Text variant={title?.length > LONG_TITLE ? 'heading' : 'title'} role="heading">
            {cutMiddle(title, 2 * LONG_TITLE)}
          </Text>
          {message || children ? (
            <Scroller contentContainerStyle={layouts.stack}>
              {message ? <Text tone="muted">{message}</Text> : null}
              {children}
            </Scroller>
          ) : null}
          {footer}
        </View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim, padding: space.md },
  center: { ...centered, flex: 1 },
  dialog: {
    ...floating,
    width: '100%',
    maxWidth: 440,
    flexShrink: 1,
    padding: space.md,
    gap: space.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.background,
  },
});
