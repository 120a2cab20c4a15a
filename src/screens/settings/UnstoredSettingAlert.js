import { useEffect, useEffectEvent } from 'react';
import { useDialogs } from '../../components/index.js';
import { useSettings, useSettingsActions, useText } from '../../context/stores.js';

export function UnstoredSettingAlert() {
  const { t } = useText();
  const dialogs = useDialogs();
  const { acknowledge } = useSettingsActions();
  const due = useSettings(({ unstored }) => unstored);
  const tell = useEffectEvent(() =>
    dialogs
      .inform({ title: t('settings.unstoredTitle'), message: t('settings.unstoredMessage') })
      .then(acknowledge),
  );
  useEffect(() => {
    if (due) tell();
  }, [due]);
  return null;
}
