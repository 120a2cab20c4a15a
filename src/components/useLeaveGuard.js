import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from './dialogs/DialogHost.js';

/** Asks before typed text is thrown away. Returns the function that leaves after a save. */
export function useLeaveGuard(dirty) {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const saved = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await dialogs.confirmDiscard())) navigation.dispatch(data.action);
  });
  return (leave = navigation.goBack) => {
    saved.current = true;
    leave();
  };
}
