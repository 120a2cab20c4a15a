import { useLeaveGuard } from '../../../components/index.js';
import { useDevice, useText } from '../../../context/stores.js';
import { leaveSecretQuestion, SecretCard } from '../SecretCard.js';

const PATHS = { alarm: ['/alarms'], readings: ['/readings/weather', '/readings/gauges'] };

/** A new key's secret, which the server tells only once, with what the other system needs to know. */
export function IssuedKeyCard({ issued: { name, kind, secret }, onDone }) {
  const { t } = useText();
  const { backendUrl } = useDevice().config;
  useLeaveGuard(true, leaveSecretQuestion(t));
  return (
    <SecretCard
      title={name}
      notice={t('admin.keys.onlyOnce')}
      secret={secret}
      facts={[
        [t('admin.keys.secret'), secret],
        [t('admin.keys.address'), PATHS[kind].map((path) => backendUrl + path).join('\n')],
      ]}
      hint={t('admin.keys.usage')}
      onDone={onDone}
    />
  );
}
