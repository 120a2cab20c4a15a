import uniqueId from 'lodash/uniqueId.js';
import { createContext, use, useCallback, useEffect, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useLog, useSession, useSessionStore, useText } from '../../context/stores.js';
import { layouts } from '../layouts.js';
import { Choose, Confirm, ConfirmDiscard, Inform, Prompt } from './questions.js';
import { Toast, ToastObstacle } from './Toast.js';

const Dialogs = createContext(null);

const holdsText = ({ Question }) => Question === Prompt;

/**
 * - `inform({ title, message })`
 * - `confirm({ title, message, confirmLabel })` → whether to go on with a destructive step
 * - `confirmDiscard()` → boolean
 * - `prompt({ title, label, initial, schema, confirmLabel })` → the parsed value, or null
 * - `choose({ title, options: [{ value, label, hint, icon, danger }], value })` → a value, or null
 * - `toast(message, onUndo)`
 * - `attempt(work)` → whether `work` succeeded; a failure is shown and logged
 */
export const useDialogs = () => use(Dialogs);

export function DialogHost({ children }) {
  const { t, format } = useText();
  const log = useLog();
  const session = useSessionStore();
  const locked = useSession(({ status }) => status === 'locked');
  const [open, setOpen] = useState([]);
  const [toast, setToast] = useState(null);
  const [cover, setCover] = useState(null);
  const hideToast = useCallback(() => setToast(null), []);

  // An account's dialogs do not show on the lock or sign-in screen. A prompt waits out the lock.
  useEffect(
    () =>
      session.subscribe((now, before) => {
        if (now.status === before.status || now.status === 'open') return;
        for (const dialog of open) {
          const closes = holdsText(dialog) ? now.status !== 'locked' : before.status === 'open';
          if (closes) dialog.props.answer(null);
        }
        setToast(null);
      }),
    [session, open],
  );

  const dialogs = useMemo(() => {
    const ask = (Question) => (props) =>
      new Promise((resolve) => {
        const id = uniqueId();
        const answer = (value) => {
          setOpen((all) => all.filter((dialog) => dialog.id !== id));
          resolve(value);
        };
        const onType = (typed) =>
          setOpen((all) => all.map((dialog) => (dialog.id === id ? { ...dialog, typed } : dialog)));
        Keyboard.dismiss();
        setOpen((all) => [...all, { id, Question, props: { ...props, answer, onType } }]);
      });
    return {
      inform: ask(Inform),
      confirm: ask(Confirm),
      prompt: ask(Prompt),
      choose: ask(Choose),
      confirmDiscard: () => ask(ConfirmDiscard)(),
      toast: (message, onUndo) => setToast({ id: uniqueId(), message, onUndo }),
      async attempt(work) {
        try {
          await work();
          return true;
        } catch (error) {
          log.error('action failed', error);
          const title = t(error?.code === 'unconfirmed' ? 'common.noAnswer' : 'common.failed');
          ask(Inform)({ title, message: format.error(error) });
          return false;
        }
      },
    };
  }, [t, format, log]);

  const top = open.find((dialog) => !(locked && holdsText(dialog)));
  return (
    <Dialogs value={dialogs}>
      <View style={layouts.fill} aria-hidden={Boolean(top)} collapsable={false}>
        <ToastObstacle value={setCover}>{children}</ToastObstacle>
      </View>
      {toast && <Toast key={toast.id} {...toast} cover={cover} onGone={hideToast} />}
      {top && <top.Question key={top.id} {...top.props} typed={top.typed} />}
    </Dialogs>
  );
}
