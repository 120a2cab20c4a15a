import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  ButtonRow,
  EmptyState,
  floating,
  Notice,
  Screen,
  Sheet,
  space,
  Touchable,
  widths,
} from '../../components/index.js';
import { useCamera, useRecordStore, useText, useToolActions } from '../../context/stores.js';

export function Broken({ retry, children }) {
  const { t } = useText();
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t('broken.title')}
      message={t('broken.message')}
    >
      <ButtonRow>
        {children}
        <Button icon="refresh" label={t('common.retry')} onPress={retry} />
      </ButtonRow>
    </EmptyState>
  );
}

/** The home screen has no way back, so it leads on to the menu, and from there to the plans. */
export function BrokenScreen({ retry }) {
  const { t } = useText();
  const navigation = useNavigation();
  const signedIn = navigation.getState().routeNames.includes('More');
  const way = navigation.canGoBack()
    ? { label: t('common.back'), onPress: navigation.goBack }
    : { label: t('map.bar.more'), onPress: () => navigation.navigate('More') };
  return (
    <Screen>
      <Broken retry={retry}>{signedIn && <Button variant="secondary" {...way} />}</Broken>
    </Screen>
  );
}

export function BrokenTool({ retry }) {
  const { t } = useText();
  const { closeTool } = useToolActions();
  return (
    <Sheet
      title={t('broken.title')}
      onClose={closeTool}
      footer={<Button icon="refresh" label={t('common.retry')} onPress={retry} />}
    >
      <Notice tone="danger" message={t('broken.message')} />
    </Sheet>
  );
}

/** Says that a layer failed, so that it is not taken for empty. Retries when the records change. */
export function BrokenBanner({ retry }) {
  const { t } = useText();
  const records = useRecordStore();
  const top = useCamera((map) => map.cover.top);
  useEffect(() => records.subscribe(retry), [records, retry]);
  return (
    <Touchable onPress={retry} style={[styles.banner, { top }]}>
      <Notice tone="danger" message={t('broken.banner')} style={floating} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: widths.panel,
    padding: space.gap,
  },
});
