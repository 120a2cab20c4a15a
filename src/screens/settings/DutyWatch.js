import { StyleSheet, View } from 'react-native';
import {
  Caption,
  centered,
  colors,
  layouts,
  Notice,
  space,
  Text,
  Touchable,
  useNow,
} from '../../components/index.js';
import { Account, useDuty, useDutyActions, useOnline, useText } from '../../context/stores.js';

function Clock() {
  const { t, format } = useText();
  const { wake } = useDutyActions();
  const online = useOnline();
  const now = useNow();
  return (
    <View style={styles.cover}>
      <Touchable style={styles.face} onPress={wake}>
        <Text variant="display" tone="muted" tight style={styles.time}>
          {format.time(now)}
        </Text>
        <Notice
          tone={online ? 'ready' : 'warning'}
          message={t(online ? 'duty.connected' : 'incident.offline')}
        />
        <Caption>{t('duty.wake')}</Caption>
      </Touchable>
    </View>
  );
}

const Rest = () => useDuty(({ resting }) => resting) && <Clock />;

/** Notes each touch of its `children`, and covers them with a clock while a device on duty rests. */
export function DutyWatch({ account, children }) {
  function noteTouch() {
    account?.duty.actions.wake();
    return false;
  }
  return (
    <>
      <View style={layouts.fill} onStartShouldSetResponderCapture={noteTouch}>
        {children}
      </View>
      {account && (
        <Account value={account}>
          <Rest />
        </Account>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
  face: { ...centered, flex: 1, gap: space.md, padding: space.lg },
  time: { fontSize: 64, lineHeight: 80 },
});
