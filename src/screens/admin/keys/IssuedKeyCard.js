import { useEffect } from 'react';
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
} from '../../../components/index.js';
import { useDevice, useText } from '../../../context/stores.js';
import { SCRATCH, shareAsFile } from '../../../services/storage/scratch.js';

const PATHS = { alarm: ['/alarms'], readings: ['/readings/weather', '/readings/gauges'] };
const SHARED_FILE = 'cordon-key.txt';

/** A new key's secret, which the server tells only once, with what the other system needs to know. */
export function IssuedKeyCard({ issued, onDone }) {
  const { t } = useText();
  const device = useDevice();
  const dialogs = useDialogs();
  const facts = [
    [t('admin.keys.secret'), issued.secret],
    [
      t('admin.keys.address'),
      PATHS[issued.kind].map((path) => device.config.backendUrl + path).join('\n'),
    ],
  ];

  // The shared file is removed only on leaving, since the receiving app may read it late.
  useEffect(
    () => () => void device.files.remove(`${SCRATCH}/${SHARED_FILE}`).catch(() => {}),
    [device],
  );

  function share() {
    const parts = [issued.name, ...facts.map((fact) => fact.join(':\n')), t('admin.keys.usage')];
    const about = { mime: 'text/plain', title: issued.name };
    return dialogs.attempt(() =>
      shareAsFile(device, SHARED_FILE, `${parts.join('\n\n')}\n`, about),
    );
  }

  return (
    <Card padded title={issued.name} icon="key">
      <Notice message={t('admin.keys.onlyOnce')} />
      {facts.map(([label, value]) => (
        <View key={label} style={layouts.tight}>
          <Caption>{label}</Caption>
          <Text selectable variant="strong" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
      <Caption>{t('admin.keys.usage')}</Caption>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('admin.keys.share')}
          onPress={share}
        />
        <Button icon="checkmark" label={t('common.done')} onPress={onDone} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  value: { padding: space.gap, borderRadius: radius.tile, backgroundColor: colors.background },
});
