import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Caption,
  centered,
  colors,
  floating,
  Icon,
  IconButton,
  inLine,
  layouts,
  ProgressBar,
  radius,
  space,
  Text,
  Touchable,
  widths,
} from '../../components/index.js';
import {
  useOnline,
  useReadiness,
  useReadinessActions,
  useRegions,
  useText,
} from '../../context/stores.js';
import { useGetReady } from './useGetReady.js';

const DONE_SHOWS_MS = 4000;

const ICONS = {
  offer: { name: 'download', tone: 'dark' },
  loading: { name: 'download', tone: 'plain' },
  ready: { name: 'checkmark-circle', tone: 'ready' },
  partial: { name: 'warning', tone: 'warning' },
};

/** Offers a device that lacks its maps everything in one tap, and follows that download. */
export function GetReadyPrompt() {
  const { t, format } = useText();
  const navigation = useNavigation();
  const loaded = useRegions((regions) => regions.loaded);
  const online = useOnline();
  const { maps, state, missingBytes, answer } = useReadiness();
  const { setAnswer } = useReadinessActions();
  const getReady = useGetReady();

  const accepted = answer === 'accepted';
  const offer = accepted ? state === 'lacking' : ['missing', 'failed'].includes(maps.state);
  const done = accepted && state === 'ready';

  useEffect(() => {
    if (!done) return undefined;
    const timer = setTimeout(() => setAnswer(null), DONE_SHOWS_MS);
    return () => clearTimeout(timer);
  }, [done, setAnswer]);

  if (!loaded || !online || answer === 'dismissed' || !(offer || accepted)) return null;

  function accept() {
    setAnswer('accepted');
    getReady();
  }

  const stage = offer ? 'offer' : state;
  const title = t(`regions.prompt.${stage}`);
  return (
    <View style={styles.prompt}>
      <Touchable
        label={title}
        onPress={offer ? accept : () => navigation.navigate('Regions')}
        style={styles.body}
      >
        <View style={[styles.tile, offer && styles.inviting]}>
          <Icon {...ICONS[stage]} />
        </View>
        <View style={layouts.fill}>
          <Text variant="strong">{title}</Text>
          {offer && (
            <Caption>{t('regions.prompt.size', { size: format.bytes(missingBytes) })}</Caption>
          )}
          {stage === 'partial' && <Caption>{t('regions.prompt.partialHint')}</Caption>}
          {stage === 'loading' && (
            <ProgressBar label={title} value={maps.fraction} style={styles.bar} />
          )}
        </View>
      </Touchable>
      <IconButton
        icon="close"
        label={t('regions.prompt.hide')}
        onPress={() => setAnswer('dismissed')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    ...floating,
    ...inLine,
    maxWidth: widths.panel,
    paddingRight: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  body: { ...inLine, flex: 1, gap: space.gap, padding: space.sm },
  tile: {
    ...centered,
    width: 42,
    height: 42,
    borderRadius: radius.tile,
    backgroundColor: colors.background,
  },
  inviting: { backgroundColor: colors.cream },
  bar: { marginVertical: space.xs },
});
