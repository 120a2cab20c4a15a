import { useEffect } from 'react';
import { useDialogs } from '../../components/index.js';
import { useDevice } from '../../context/stores.js';
import { SCRATCH, shareAsFile } from '../../services/storage/scratch.js';

/** Gives `share(content, about)`. The file goes only on leaving, since the receiving app may read it late. */
export function useShareSecret(filename) {
  const device = useDevice();
  const dialogs = useDialogs();
  useEffect(
    () => () => void device.files.remove(`${SCRATCH}/${filename}`).catch(() => {}),
    [device, filename],
  );
  return (content, about) => dialogs.attempt(() => shareAsFile(device, filename, content, about));
}
