import { useCallback, useEffect, useState } from 'react';
import { Problem } from '../../../../domain/Problem.js';
import { useLoaded } from '../../../components/index.js';
import { useApi, useDevice, useOnline, usePrefs, useText } from '../../../context/stores.js';
import { useServerChange } from '../../shared/useServerChange.js';

const TIMEOUT_MS = 60_000;

/**
 * The server's `preview` of the roster at `path`, and the accounts that were `made` from it. The
 * change's id is stored until the admin has finished, so that no lost reply or restart costs the slips.
 */
export function useRoster({ path, filename }) {
  const api = useApi();
  const answerTo = useServerChange();
  const prefs = usePrefs();
  const online = useOnline();
  const { files, ids } = useDevice();
  const { language } = useText();
  const [changeId] = useState(() => prefs.get('rosterChangeId') ?? ids.next());
  const [choices, setChoices] = useState({});
  const [made, setMade] = useState(null);
  useEffect(() => () => void files.remove(path).catch(() => {}), [files, path]);

  const send = useCallback(
    async (wanted, signal) => {
      const query = { filename, changeId, ...choices, ...wanted };
      const options = { query, signal, timeoutMs: TIMEOUT_MS, expects: 'users' };
      return api.post('/admin/import/users', await files.read(path), options);
    },
    [api, files, path, filename, changeId, choices],
  );
  const preview = useLoaded(
    useCallback((signal) => !made && send({ preview: true }, signal), [send, made]),
    { renewOn: online },
  );

  return {
    preview,
    made,
    chooseSheet: (sheet) => setChoices({ sheet }),
    chooseColumn: (field, column) => setChoices({ ...choices, [field]: column }),
    async create() {
      if (!(await prefs.set('rosterChangeId', changeId))) throw new Problem('storage_full');
      const reply = await answerTo(send({ slips: language }));
      // Another admin may have made the same accounts since the preview.
      if (reply.slips) setMade(reply);
      else preview.reload();
    },
    finish: () => prefs.set('rosterChangeId', undefined),
  };
}
