import { StyleSheet, View } from 'react-native';
import { colors, Icon, inLine, layouts, radius, space, Text } from '../../components/index.js';
import { Account, useAlarms, useSession, useText } from '../../context/stores.js';

function Count() {
  const { t } = useText();
  const { waiting } = useAlarms();
  if (waiting.length === 0) return null;
  const real = waiting.filter(({ drill }) => !drill).length;
  return (
    <View role="alert" aria-live="assertive" style={[styles.card, real === 0 && styles.drill]}>
      <Icon name={real > 0 ? 'notifications' : 'barbell'} size={32} tone="dark" />
      <View style={layouts.fill}>
        <Text variant="title" tone="dark">
          {t(real > 0 ? 'alarm.waiting' : 'alarm.drillWaiting', { count: real || waiting.length })}
        </Text>
        <Text variant="strong" tone="dark">
          {t('alarm.unlock')}
        </Text>
      </View>
    </View>
  );
}

/** Says on the lock screen that an alarm waits, and nothing of what or where. */
export function WaitingAlarms() {
  const account = useSession((session) => session.account);
  return (
    account && (
      <Account value={account}>
        <Count />
      </Account>
    )
  );
}

const styles = StyleSheet.create({
  card: {
    ...inLine,
    gap: space.gap,
    padding: space.gap,
    borderRadius: radius.card,
    backgroundColor: colors.red,
  },
  drill: { backgroundColor: colors.violet },
});
