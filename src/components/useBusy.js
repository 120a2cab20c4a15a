import { useState } from 'react';
import { useDialogs } from './dialogs/DialogHost.js';

/** `[busy, whileBusy]`, where `whileBusy(work)` is `dialogs.attempt` with a flag for a spinner. */
export function useBusy() {
  const { attempt } = useDialogs();
  const [busy, setBusy] = useState(false);
  function whileBusy(work) {
    setBusy(true);
    return attempt(work).finally(() => setBusy(false));
  }
  return [busy, whileBusy];
}
