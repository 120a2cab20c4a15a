import { useEffect } from 'react';
import { useDialogs } from '../../components/index.js';
import { useDevice } from '../../context/stores.js';
import { shareAsFile, unstage } from '../../services/storage/scratch.js';

/** Gives `share(content, about)`. The file goes only on leaving, since the receiving app may read it late. */
export function useShareSecret(filename) {
  const device = useDevice();
  const dialogs = useDialogs();
  useEffect(() => () => void unstage(device, filename).catch(() => {}), [device, filename]);
  return (content, about) => dialogs.attempt(() => shareAsFile(device, filename, content, about));
}
