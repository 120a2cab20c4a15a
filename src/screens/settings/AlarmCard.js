import { Card, Row, ToggleRow } from '../../components/index.js';
import { useAlarmActions, useSettings, useSettingsActions, useText } from '../../context/stores.js';

export function AlarmCard() {
  const { t } = useText();
  const onDuty = useSettings((settings) => settings.onDuty);
  const { change } = useSettingsActions();
  const { testSound } = useAlarmActions();

  // Headphones or Do Not Disturb can swallow an alarm, so whoever goes on duty hears one.
  function setOnDuty(value) {
    change({ onDuty: value });
    if (value) testSound('alarm');
  }

  return (
    <Card title={t('duty.card')}>
      <ToggleRow
        icon="radio-outline"
        title={t('duty.title')}
        subtitle={t('duty.hint')}
        value={onDuty}
        onChange={setOnDuty}
      />
      <Row
        icon="volume-high-outline"
        title={t('duty.testAlarm')}
        subtitle={t('duty.volume')}
        trailing={null}
        onPress={() => testSound('alarm')}
      />
      <Row
        icon="barbell-outline"
        title={t('duty.testDrill')}
        trailing={null}
        onPress={() => testSound('drill')}
      />
    </Card>
  );
}
