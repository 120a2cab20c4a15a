import { StyleSheet, View } from 'react-native';
import {
  Button,
  ButtonRow,
  Caption,
  Card,
  colors,
  layouts,
  Notice,
  radius,
  space,
  Text,
  useDialogs,
} from '../../components/index.js';
import { useDevice, useText } from '../../context/stores.js';
import { useShareSecret } from './useShareSecret.js';

/** What is asked before a secret that cannot be shown again leaves the screen. */
export const leaveSecretQuestion = (t) => ({
  title: t('admin.secret.leaveTitle'),
  message: t('admin.secret.leaveMessage'),
  confirmLabel: t('admin.secret.leave'),
});

/**
 * A `secret` that is shown only once, among the `[label, value]` facts that go with it. It is part
 * of the screen, because the lock closes dialogs.
 */
export function SecretCard({ title, notice, secret, facts, hint, onDone }) {
  const { t } = useText();
  const { clipboard } = useDevice();
  const dialogs = useDialogs();
  const shareSecret = useShareSecret('cordon-access.txt');

  function share() {
    const parts = [title, ...facts.map((fact) => fact.join(':\n')), hint];
    return shareSecret(`${parts.join('\n\n')}\n`, { mime: 'text/plain', title });
  }

  async function copy() {
    if (await dialogs.attempt(() => clipboard.copy(secret)))
      dialogs.toast(t('admin.secret.copied'));
  }

  return (
    <Card padded title={title} icon="key">
      <Notice message={notice} />
      {facts.map(([label, value]) => (
        <View key={label} style={layouts.tight}>
          <Caption>{label}</Caption>
          <Text selectable variant="strong" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
      <Caption>{hint}</Caption>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t('admin.secret.copy')}
          onPress={copy}
        />
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('admin.secret.share')}
          onPress={share}
        />
      </ButtonRow>
      <Button icon="checkmark" label={t('common.done')} onPress={onDone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  value: { padding: space.gap, borderRadius: radius.tile, backgroundColor: colors.background },
});
