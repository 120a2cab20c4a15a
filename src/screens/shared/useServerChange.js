import { useDialogs } from '../../components/index.js';
import { asUnconfirmed } from '../../services/unconfirmed.js';

/**
 * Gives `answerTo(request)`, for a change that only the server can make. The screen waits meanwhile,
 * so the change is not made twice, and its answer finds the screen that asked for it.
 */
export function useServerChange() {
  const { waitFor } = useDialogs();
  return (request) => waitFor(request).catch(asUnconfirmed);
}
