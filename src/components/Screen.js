import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, space, widths } from './theme.js';
import { TitleBar } from './TitleBar.js';

/**
 * A full page, clear of the system bars and the keyboard. `header` and `footer` stay put while
 * the body scrolls. A body that scrolls by itself passes `scroll={false}`; `full` takes a
 * tablet's whole width.
 */
export function Screen({
  title,
  subtitle,
  actions,
  onBack,
  header,
  footer,
  scroll = true,
  full,
  children,
}) {
  const navigation = useNavigation();
  const body = [styles.body, styles.margins];
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={[styles.column, !full && styles.page]}>
        {title ? (
          <TitleBar
            title={title}
            subtitle={subtitle}
            actions={actions}
            onBack={onBack ?? navigation.goBack}
            style={styles.title}
          />
        ) : null}
        {header ? <View style={[styles.header, styles.margins]}>{header}</View> : null}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[body, styles.scrolled]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[body, styles.fixed]}>{children}</View>
        )}
        {footer ? <View style={[styles.footer, styles.margins]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  page: { maxWidth: widths.page },
  title: { marginVertical: space.sm },
  margins: { paddingHorizontal: space.md },
  header: { gap: space.sm, paddingBottom: space.gap },
  body: { gap: space.md },
  scrolled: { flexGrow: 1, paddingBottom: space.md },
  fixed: { flex: 1 },
  footer: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.md },
});
