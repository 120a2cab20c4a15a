import { useNavigation } from '@react-navigation/native';
import { judgePicked, refuseUnlessList } from '../../../domain/library/fileTypes.js';
import { useDialogs } from '../../components/index.js';
import { useDevice } from '../../context/stores.js';
import { SCRATCH } from '../../services/storage/scratch.js';

/** Takes a picked file to the import preview. Resolves to whether the file was a list. */
export function useListImport() {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const device = useDevice();
  return (file, collection) =>
    dialogs.attempt(async () => {
      const path = `${SCRATCH}/${device.ids.next()}`;
      try {
        refuseUnlessList(await judgePicked(file));
        await file.moveTo(path);
      } catch (error) {
        await file.discard();
        throw error;
      }
      navigation.push('ListImport', { collection, path, filename: file.name });
    });
}
