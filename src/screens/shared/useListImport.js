import { useNavigation } from '@react-navigation/native';
import { HEAD_BYTES, judgeSize } from '../../../domain/library/fileTypes.js';
import { judgeListFile } from '../../../domain/lists/listFile.js';
import { useDialogs } from '../../components/index.js';
import { useDevice } from '../../context/stores.js';
import { SCRATCH } from '../../services/storage/scratch.js';

/** Takes a picked file to the import preview. Resolves to whether the file was a list. */
export function useListImport() {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const device = useDevice();
  return (file, collection = 'hydrants') =>
    dialogs.attempt(async () => {
      const path = `${SCRATCH}/${device.ids.next()}`;
      try {
        judgeSize(file.sizeBytes);
        const head = await file.read({ offset: 0, length: HEAD_BYTES });
        judgeListFile({ name: file.name, sizeBytes: file.sizeBytes, head });
        await file.moveTo(path);
      } catch (error) {
        await file.discard();
        throw error;
      }
      navigation.push('ListImport', { collection, path, filename: file.name });
    });
}
