import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { useDialogs } from './dialogs/DialogHost.js';
import { Pane } from './Pane.js';

/**
 * Asks before typed text is thrown away, or confirms a `question` of the screen's own. Returns the
 * function that leaves after a save.
 */
export function useLeaveGuard(dirty, question) {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const guardPane = use(Pane);
  const saved = useRef(false);
  const mayLeave = () => (question ? dialogs.confirm(question) : dialogs.confirmDiscard());
  const mayReplace = useEffectEvent(mayLeave);
  useEffect(() => (dirty ? guardPane?.(() => mayReplace()) : undefined), [dirty, guardPane]);
  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await mayLeave())) navigation.dispatch(data.action);
  });
  return (leave = navigation.goBack) => {
    saved.current = true;
    if (navigation.isFocused()) leave();
  };
}
