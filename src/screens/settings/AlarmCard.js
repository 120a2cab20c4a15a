import { Card, Row, ToggleRow } from '../../components/index.js';
import { useAlarmActions, useSettings, useSettingsActions, useText } from '../../context/stores.js';

export function AlarmCard() {
  const { t } = useText();
  const onDuty = useSettings((settings) => settings.onDuty);
  const { change } = useSettingsActions();
  const { testSound } = useAlarmActions();

  // The app cannot raise the volume, so whoever goes on duty hears how loud an alarm will be.
  function setOnDuty(value) {
    change({ onDuty: value });
    if (value) testSound('alarm');
  }

  return (
    <Card title={t('duty.card')}>
      <ToggleRow
        icon="shield-checkmark-outline"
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
        icon="school-outline"
        title={t('duty.testDrill')}
        trailing={null}
        onPress={() => testSound('drill')}
      />
    </Card>
  );
}
