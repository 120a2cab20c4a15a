import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useText } from '../../context/stores.js';
import { Button } from '../Button.js';
import { colors } from '../theme.js';
import { Dialog } from './Dialog.js';

// Until then it only keeps taps off the screen, so that a quick answer brings no flicker.
const UNSEEN_MS = 400;

export function Waiting({ answer }) {
  const { t } = useText();
  const [seen, setSeen] = useState(false);
  const stop = () => answer();

  useEffect(() => {
    const timer = setTimeout(() => setSeen(true), UNSEEN_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={[StyleSheet.absoluteFill, { opacity: Number(seen) }]} accessibilityViewIsModal>
      <Dialog
        title={t('common.waiting')}
        onDismiss={stop}
        footer={<Button variant="secondary" label={t('common.stopWaiting')} onPress={stop} />}
      >
        <ActivityIndicator aria-hidden size="large" color={colors.cream} />
      </Dialog>
    </View>
  );
}
