import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { layouts } from './layouts.js';
import { Pane } from './Pane.js';
import { Scroller } from './Scroller.js';
import { space, widths } from './theme.js';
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
  const inPane = use(Pane);
  const body = [layouts.cards, styles.margins];
  return (
    <SafeAreaView style={layouts.screen}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.column, !full && !inPane && styles.page]}
      >
        {title ? (
          <TitleBar
            title={title}
            subtitle={subtitle}
            actions={actions}
            onBack={onBack ?? (inPane ? undefined : navigation.goBack)}
            style={styles.title}
          />
        ) : null}
        {header ? <View style={[styles.header, styles.margins]}>{header}</View> : null}
        {scroll ? (
          <Scroller contentContainerStyle={[body, styles.scrolled]}>{children}</Scroller>
        ) : (
          <View style={[body, layouts.fill]}>{children}</View>
        )}
        {footer ? <View style={[styles.footer, styles.margins]}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  page: { maxWidth: widths.page },
  title: { marginVertical: space.sm },
  margins: { paddingHorizontal: space.md },
  header: { gap: space.sm, paddingBottom: space.gap },
  scrolled: { flexGrow: 1, paddingBottom: space.md },
  footer: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.md },
});
