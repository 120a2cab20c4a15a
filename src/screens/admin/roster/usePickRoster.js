import { useNavigation } from '@react-navigation/native';
import { Problem } from '../../../../domain/Problem.js';
import { ROSTER_BYTES, ROSTER_ROWS } from '../../../../domain/roster/fields.js';
import { useDialogs } from '../../../components/index.js';
import { useDevice } from '../../../context/stores.js';
import { stageList } from '../../shared/useListImport.js';

function refuseIfLarge({ sizeBytes }) {
  if (sizeBytes > ROSTER_BYTES)
    throw new Problem('roster_too_large', undefined, { rows: ROSTER_ROWS });
}

/** Gives the function that picks a roster and opens its preview. */
export function usePickRoster() {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const device = useDevice();
  return () =>
    dialogs.attempt(async () => {
      const [file] = await device.picker.pick({ multiple: false });
      if (!file) return;
      const path = await stageList(device, file, refuseIfLarge);
      navigation.push('Roster', { path, filename: file.name });
    });
}
