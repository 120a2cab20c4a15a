import uniqueId from 'lodash/uniqueId.js';
import { createContext, use, useCallback, useEffect, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Problem } from '../../../domain/Problem.js';
import { useLog, useSession, useSessionStore, useText } from '../../context/stores.js';
import { layouts } from '../layouts.js';
import { Choose, Confirm, ConfirmDiscard, Inform, Prompt } from './questions.js';
import { Toast, ToastObstacle } from './Toast.js';
import { Waiting } from './Waiting.js';

const Dialogs = createContext(null);

const holdsText = ({ Question }) => Question === Prompt;

/**
 * - `inform({ title, message })`
 * - `confirm({ title, message, confirmLabel })` → whether to go on with a destructive step
 * - `confirmDiscard()` → boolean
 * - `prompt({ title, label, initial, schema, confirmLabel, save })` → the parsed value, or null. If
 *   `save(value)` resolves to false, it asks again with what was typed.
 * - `choose({ title, options: [{ value, label, hint, icon, danger }], value })` → a value, or null
 * - `toast(message, undo)`
 * - `attempt(work)` → whether `work` succeeded; a failure is shown and logged
 * - `waitFor(request)` → its result. Nothing else can be tapped until then, or until the user stops
 *   waiting, which rejects as `cancelled`.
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
    /** Gives the function that answers the dialog, and so closes it. */
    function show(Question, props, onAnswer) {
      const id = uniqueId();
      const answer = (value) => {
        setOpen((all) => all.filter((dialog) => dialog.id !== id));
        onAnswer(value);
      };
      const onType = (typed) =>
        setOpen((all) => all.map((dialog) => (dialog.id === id ? { ...dialog, typed } : dialog)));
      Keyboard.dismiss();
      setOpen((all) => [...all, { id, Question, props: { ...props, answer, onType } }]);
      return answer;
    }

    const ask = (Question) => (props) => new Promise((resolve) => show(Question, props, resolve));

    const waitFor = (request) =>
      new Promise((resolve, reject) => {
        const close = show(Waiting, {}, () => reject(new Problem('cancelled')));
        request.then(resolve, reject).then(close);
      });
    async function attempt(work) {
      try {
        await work();
        return true;
      } catch (error) {
        if (error?.code === 'cancelled') return false;
        log.error('action failed', error);
        const title = t(error?.code === 'unconfirmed' ? 'common.noAnswer' : 'common.failed');
        ask(Inform)({ title, message: format.error(error) });
        return false;
      }
    }

    async function prompt({ save, ...props }) {
      const answer = await ask(Prompt)(props);
      if (!answer) return null;
      if (!save || (await save(answer.value))) return answer.value;
      if (session.getState().status === 'signedOut') return null;
      return prompt({ ...props, save, typed: answer.typed });
    }

    return {
      inform: ask(Inform),
      confirm: ask(Confirm),
      prompt,
      choose: ask(Choose),
      confirmDiscard: () => ask(ConfirmDiscard)(),
      toast: (message, undo) =>
        setToast({ id: uniqueId(), message, onUndo: undo && (() => attempt(undo)) }),
      attempt,
      waitFor,
    };
  }, [t, format, log, session]);

  const top = open.find((dialog) => !(locked && holdsText(dialog)));
  return (
    <Dialogs value={dialogs}>
      <View style={layouts.fill} aria-hidden={Boolean(top)} collapsable={false}>
        <ToastObstacle value={setCover}>{children}</ToastObstacle>
      </View>
      {toast && <Toast key={toast.id} {...toast} cover={cover} onGone={hideToast} />}
      {top && <top.Question key={top.id} {...top.props} typed={top.typed ?? top.props.typed} />}
    </Dialogs>
  );
}
