import { useNavigation } from '@react-navigation/native';
import { judgePicked, refuseUnlessList } from '../../../../domain/library/fileTypes.js';
import { Problem } from '../../../../domain/Problem.js';
import { ROSTER_BYTES, ROSTER_ROWS } from '../../../../domain/roster/fields.js';
import { useDialogs } from '../../../components/index.js';
import { useDevice } from '../../../context/stores.js';
import { SCRATCH } from '../../../services/storage/scratch.js';

/** Gives the function that picks a roster and opens its preview. */
export function usePickRoster() {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const device = useDevice();
  return () =>
    dialogs.attempt(async () => {
      const [file] = await device.picker.pick({ multiple: false });
      if (!file) return;
      const path = `${SCRATCH}/${device.ids.next()}`;
      try {
        refuseUnlessList(await judgePicked(file));
        if (file.sizeBytes > ROSTER_BYTES)
          throw new Problem('roster_too_large', undefined, { rows: ROSTER_ROWS });
        await file.moveTo(path);
      } finally {
        await file.discard();
      }
      navigation.push('Roster', { path, filename: file.name });
    });
}
