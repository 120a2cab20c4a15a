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
  useReadyPrompt,
  useReadyPromptActions,
  useRegions,
  useText,
} from '../../context/stores.js';
import { useReadiness } from './useReadiness.js';

const DONE_SHOWS_MS = 4000;

/** Offers a device that lacks its maps everything in one tap, and follows that download. */
export function GetReadyPrompt() {
  const { t, format } = useText();
  const navigation = useNavigation();
  const loaded = useRegions((regions) => regions.loaded);
  const { maps, online, loading, lacking, missingBytes, getReady } = useReadiness();
  const { answer } = useReadyPrompt();
  const { setAnswer } = useReadyPromptActions();

  const accepted = answer === 'accepted';
  const offer = accepted ? lacking : ['missing', 'failed'].includes(maps.state);
  const done = accepted && !offer && !loading;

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

  const title = t(`regions.prompt.${offer ? 'offer' : done ? 'done' : 'loading'}`);
  return (
    <View style={styles.prompt}>
      <Touchable
        label={title}
        onPress={offer ? accept : () => navigation.navigate('Regions')}
        style={styles.body}
      >
        <View style={[styles.tile, offer && styles.inviting]}>
          <Icon
            name={done ? 'checkmark-circle' : 'download'}
            tone={offer ? 'dark' : done ? 'ready' : 'plain'}
          />
        </View>
        <View style={layouts.fill}>
          <Text variant="strong">{title}</Text>
          {offer && (
            <Caption>{t('regions.prompt.size', { size: format.bytes(missingBytes) })}</Caption>
          )}
          {!offer && !done && (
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
